import { StyleSheet, View } from 'react-native';

import { FirstLineIcon, ListCard, Text, type IconName } from '@/components/ui';
import { spacing, useIsLargeText } from '@/lib/theme';

type Fact = { icon: IconName; title: string; text: string };

export function FactList({ facts }: { facts: Fact[] }) {
  const isLargeText = useIsLargeText();
  return (
    <ListCard>
      {facts.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.row}>
          {!isLargeText && <FirstLineIcon name={icon} color="link" />}
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text color="textMuted">{text}</Text>
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
});
