import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  ListCard,
  ListRow,
  Screen,
  ScreenScroll,
  Section,
  StackHeader,
  Text,
} from '@/components/ui';
import { deleteAccount } from '@/lib/account/authentication';

import { EndSessionDialog } from './EndSessionDialog';
import { ExportRow } from './ExportRow';

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen>
      <StackHeader title={t('deletion.title')} />
      <ScreenScroll>
        <Section title={t('deletion.deletedTitle')}>
          <ListCard>
            <ListRow icon="chatbubbles-outline" title={t('deletion.deleted.history')} />
            <ListRow icon="person-outline" title={t('deletion.deleted.profile')} />
            <ListRow icon="location-outline" title={t('deletion.deleted.records')} />
          </ListCard>
        </Section>
        <Section title={t('deletion.keptTitle')}>
          <Card isPadded>
            <Text>{t('deletion.kept')}</Text>
            <Text>{t('deletion.openOrders')}</Text>
          </Card>
        </Section>
        <Card>
          <ExportRow />
        </Card>
      </ScreenScroll>
      <ActionBar isStacked>
        <Button
          variant="danger"
          label={t('deletion.action')}
          onPress={() => setIsConfirming(true)}
        />
      </ActionBar>
      {isConfirming && (
        <EndSessionDialog
          title={t('deletion.confirmTitle')}
          message={t('deletion.confirmMessage')}
          confirmLabel={t('deletion.confirm')}
          successMessage={t('deletion.done')}
          endSession={deleteAccount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
