import { useTranslation } from 'react-i18next';

import { Badge, type BadgeTone, type IconName } from '@/components/ui';
import {
  getDisplayedVerdict,
  type DisplayedVerdict,
  type VerdictSource,
} from '@/lib/pests/verdict';

const APPEARANCES: Record<DisplayedVerdict, { tone: BadgeTone; icon: IconName }> = {
  harmless: { tone: 'success', icon: 'checkmark-circle' },
  leave_alone: { tone: 'warning', icon: 'hand-left' },
  nuisance: { tone: 'neutral', icon: 'information-circle' },
  act_soon: { tone: 'warning', icon: 'time' },
  act_today: { tone: 'danger', icon: 'alert-circle' },
};

export function VerdictBadge({ pest }: { pest: VerdictSource }) {
  const { t } = useTranslation('pests');
  const verdict = getDisplayedVerdict(pest);
  return <Badge label={t(`verdicts.${verdict}`)} {...APPEARANCES[verdict]} />;
}
