import type { Plan } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Icon, Notice, Text, type IconName } from '@/components/ui';
import { spacing } from '@/lib/theme';

export function PlanCard({ plan }: { plan: Plan }) {
  const { t } = useTranslation('chat');
  const productCount = plan.productIds.length;
  const describeSteps = ({ length: count }: string[]) =>
    count === 0 ? t('plan.noSteps') : t('plan.steps', { count });
  return (
    <Card isPadded testID="plan">
      <Text variant="heading" role="heading">
        {t('plan.title')}
      </Text>
      {plan.legalNotice && (
        <Notice
          tone="legal"
          title={plan.legalTitle ?? undefined}
          message={plan.legalNotice}
          testID="legal-notice"
        />
      )}
      <View style={styles.sections}>
        <SectionRow
          icon="flash-outline"
          title={t('plan.now')}
          detail={describeSteps(plan.immediate)}
        />
        <SectionRow
          icon="shield-checkmark-outline"
          title={t('plan.prevent')}
          detail={describeSteps(plan.prevention)}
        />
        <SectionRow
          icon="bag-outline"
          title={t('plan.products')}
          detail={
            productCount === 0
              ? t('plan.noProducts')
              : t('plan.optionalProducts', { count: productCount })
          }
        />
      </View>
      <Button
        label={t('plan.open')}
        onPress={() => router.push(`/result/${plan.identificationId}`)}
      />
    </Card>
  );
}

function SectionRow({ icon, title, detail }: { icon: IconName; title: string; detail: string }) {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={20} color="link" />
      <Text variant="bodyStrong" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted">{detail}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  title: { flexGrow: 1 },
});
