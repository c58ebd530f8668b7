import { View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';
import { createThemedStyles, radius, spacing } from '@/lib/theme';

type StepHeadingProps = { icon: IconName; title: string; message: string };

export function StepHeading({ icon, title, message }: StepHeadingProps) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.icon}>
        <Icon name={icon} size={26} color="onAccent" />
      </View>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { gap: spacing.sm, paddingVertical: spacing.sm },
  icon: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
