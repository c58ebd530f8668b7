import { View } from 'react-native';

import { Text } from '@/components/ui';
import { createThemedStyles, radius, spacing } from '@/lib/theme';

type BiocideNoticeProps = {
  text: string | null;
  /** Names the product where the notice stands beside several. */
  productName?: string;
};

/** The sentences that Regulation (EU) 528/2012 requires, set apart, wherever a biocide is shown. */
export function BiocideNotice({ text, productName }: BiocideNoticeProps) {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View style={styles.notice}>
      <Text variant="caption">
        {productName ? <Text variant="captionStrong">{productName}: </Text> : null}
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.warningFill,
  },
}));
