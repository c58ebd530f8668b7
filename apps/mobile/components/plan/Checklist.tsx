import type { Plan } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';

import { CheckRow, ListCard, ListRow, Section } from '@/components/ui';
import { hyphenateName } from '@/lib/pests/hyphenation';
import { setStepDone } from '@/lib/plans/changeQueue';
import { countProgress } from '@/lib/plans/nextTask';
import type { Step } from '@/lib/plans/types';
import { getServices } from '@/lib/services';

type ChecklistProps = { plan: Plan; section: Step['section']; isReadOnly?: boolean };

export function Checklist({ plan, section, isReadOnly = false }: ChecklistProps) {
  const { t } = useTranslation('plan');
  const steps = plan.steps.filter((step) => step.section === section);
  if (steps.length === 0) return null;

  function toggleStep({ id, isDone }: Step) {
    getServices().haptics.playTap();
    setStepDone(plan.id, id, !isDone);
  }

  return (
    <Section title={t(`sections.${section}`)} detail={t('sectionProgress', countProgress(steps))}>
      <ListCard>
        {steps.map((step) =>
          isReadOnly ? (
            <ListRow
              key={step.id}
              icon={step.isDone ? 'checkmark' : 'remove'}
              title={step.title}
              subtitle={step.detail}
            />
          ) : (
            <CheckRow
              key={step.id}
              kind="step"
              title={hyphenateName(step.title)}
              detail={step.detail}
              isChecked={step.isDone}
              onPress={() => toggleStep(step)}
            />
          ),
        )}
      </ListCard>
    </Section>
  );
}
