import type { Plan } from '@cranny/api-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { HouseholdPrompt } from '@/components/household/HouseholdPrompt';
import { HouseholdRow } from '@/components/household/HouseholdRow';
import { Button, ListCard, ListRow, Notice, Section } from '@/components/ui';
import { isCheckDue } from '@/lib/plans/nextTask';
import { useTheme } from '@/lib/theme';

import { Checklist } from './Checklist';
import { CountSheet } from './CountSheet';
import { FollowUpSection } from './FollowUpSection';
import { PlanNotices } from './PlanNotices';
import { ProductsSection } from './ProductsSection';

type CurrentPlanProps = { plan: Plan; isSharingReport: boolean; onShareReport: () => void };

export function CurrentPlan({ plan, isSharingReport, onShareReport }: CurrentPlanProps) {
  const { t } = useTranslation('plan');
  const { colors } = useTheme();
  const [isCounting, setIsCounting] = useState(false);
  const { followUp } = plan;
  return (
    <>
      {followUp && isCheckDue(followUp, new Date()) && (
        <Notice
          tone="success"
          icon="calendar"
          title={t(`followUp.due.${followUp.countMethod}`)}
          message={followUp.instruction}
        >
          <Button size="small" label={t('followUp.logNow')} onPress={() => setIsCounting(true)} />
        </Notice>
      )}
      {followUp?.verdict === 'gone' && <Notice tone="success" title={t('followUp.planComplete')} />}
      <PlanNotices plan={plan} />
      <Checklist plan={plan} section="now" />
      {plan.needsHousehold && <HouseholdPrompt planId={plan.id} />}
      <Checklist plan={plan} section="prevent" />
      {followUp && (
        <FollowUpSection
          planId={plan.id}
          followUp={followUp}
          onLogCount={() => setIsCounting(true)}
        />
      )}
      <ProductsSection plan={plan} />
      <Section title={t('sections.outlook')}>
        <ListCard>
          <ListRow icon="time-outline" title={t('duration')} subtitle={plan.duration} />
          <ListRow
            icon="call-outline"
            title={t('professionalHelp')}
            subtitle={plan.professionalHelp}
          />
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          icon="document-text-outline"
          title={t('report.title')}
          subtitle={t('report.subtitle')}
          trailing={
            isSharingReport ? <ActivityIndicator color={colors.link} aria-hidden /> : undefined
          }
          onPress={onShareReport}
        />
        <HouseholdRow />
      </ListCard>
      {followUp && isCounting && (
        <CountSheet
          planId={plan.id}
          instruction={followUp.instruction}
          onClose={() => setIsCounting(false)}
        />
      )}
    </>
  );
}
