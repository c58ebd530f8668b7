import type { Pest } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeTone, type IconName } from '@/components/ui';

const APPEARANCES: Record<Pest['verdict'], { tone: BadgeTone; icon: IconName }> = {
  harmless: { tone: 'success', icon: 'checkmark-circle' },
  nuisance: { tone: 'neutral', icon: 'information-circle' },
  act_soon: { tone: 'warning', icon: 'time' },
  act_today: { tone: 'danger', icon: 'alert-circle' },
};

export function VerdictBadge({ verdict }: Pick<Pest, 'verdict'>) {
  const { t } = useTranslation('pests');
  return <Badge label={t(`verdicts.${verdict}`)} {...APPEARANCES[verdict]} />;
}
