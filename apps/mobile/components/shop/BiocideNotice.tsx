import { View } from 'react-native';

import { Text } from '@/components/ui';
import { createThemedStyles, spacing } from '@/lib/theme';

/** The sentences that Regulation (EU) 528/2012 requires, set apart, wherever a biocide is shown. */
export function BiocideNotice({ text }: { text: string | null }) {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View style={styles.notice}>
      <Text variant="caption" android_hyphenationFrequency="normal">
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: { padding: spacing.sm, borderRadius: spacing.sm, backgroundColor: colors.warningFill },
}));
