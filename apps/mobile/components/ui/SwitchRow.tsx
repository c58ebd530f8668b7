import { Switch } from 'react-native';

import { useTheme } from '@/lib/theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ title, subtitle, icon, ...switchProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={
        <Switch
          aria-label={title}
          trackColor={{ false: colors.borderStrong, true: colors.link }}
          thumbColor={colors.onHero}
          {...switchProps}
        />
      }
    />
  );
}
