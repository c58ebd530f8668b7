import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OrderList } from '@/components/orders/OrderList';
import { Screen, SegmentedControl, TabHeader } from '@/components/ui';
import { spacing } from '@/lib/theme';

import { ConversationList } from './ConversationList';
import { IdentificationList } from './IdentificationList';

const TABS = ['conversations', 'identifications', 'orders'] as const;

export function HistoryScreen() {
  const { t } = useTranslation(['history', 'common']);
  const [tab, setTab] = useState<(typeof TABS)[number]>('conversations');
  return (
    <Screen>
      <TabHeader title={t('common:tabs.history')} />
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('common:tabs.history')}
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'conversations' && <ConversationList />}
      {tab === 'identifications' && <IdentificationList />}
      {tab === 'orders' && <OrderList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
