import type { ConfidenceBand } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatPercent } from '@/lib/format';

import { Badge } from './Badge';

const BANDS = {
  high: { tone: 'success', icon: 'checkmark-circle' },
  medium: { tone: 'warning', icon: 'contrast' },
  low: { tone: 'neutral', icon: 'help-circle' },
} as const;

type ConfidenceBadgeProps = {
  band: ConfidenceBand;
  /** From 0 to 1. Omit it in list rows, which show only the band. */
  confidence?: number;
  style?: StyleProp<ViewStyle>;
};

export function ConfidenceBadge({ band, confidence, style }: ConfidenceBadgeProps) {
  const { t } = useTranslation();
  const bandName = t(`confidence.${band}`);
  const label = confidence === undefined ? bandName : `${bandName} · ${formatPercent(confidence)}`;
  return (
    <Badge
      {...BANDS[band]}
      label={label}
      accessibilityLabel={t('confidenceLabel', { value: label })}
      style={style}
    />
  );
}
