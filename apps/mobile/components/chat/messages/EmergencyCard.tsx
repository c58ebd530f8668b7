import type { PhoneNumber } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { callNumber } from '@/components/emergency/callNumber';
import { Button, Icon, Text } from '@/components/ui';
import { createThemedStyles, radius, spacing } from '@/lib/theme';

export function EmergencyCard({
  text,
  phoneNumbers,
}: {
  text: string;
  phoneNumbers: PhoneNumber[];
}) {
  const { t } = useTranslation('emergency');
  const styles = useStyles();
  return (
    <View role="alert" style={styles.card}>
      <View style={styles.header}>
        <Icon name="warning" size={24} color="danger" />
        <Text variant="heading" role="heading" style={styles.title}>
          {t('cardTitle')}
        </Text>
      </View>
      <CallButtons phoneNumbers={phoneNumbers.slice(0, 1)} variant="danger" />
      {text.split(/\n+/).map((paragraph) => (
        <Text key={paragraph} variant="bodyLarge">
          {paragraph}
        </Text>
      ))}
      <CallButtons phoneNumbers={phoneNumbers.slice(1)} />
    </View>
  );
}

type CallButtonsProps = { phoneNumbers: PhoneNumber[]; variant?: 'danger' | 'outline' };

export function CallButtons({ phoneNumbers, variant = 'outline' }: CallButtonsProps) {
  const styles = useStyles();
  const { t } = useTranslation('emergency');
  return phoneNumbers.map(({ label, number }) => (
    <Button
      key={number}
      variant={variant}
      size={variant === 'danger' ? 'regular' : 'small'}
      style={styles.callButton}
      icon="call"
      label={t('callLabelled', { label, number })}
      onPress={() => callNumber(number)}
    />
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.danger,
    backgroundColor: colors.dangerFill,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  callButton: { paddingHorizontal: spacing.md },
}));
