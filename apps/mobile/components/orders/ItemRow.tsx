import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BiocideNotice } from '@/components/shop/BiocideNotice';
import { MediaRow, Text, Thumbnail } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { hyphenateName } from '@/lib/pests/hyphenation';
import { spacing, useIsLargeText } from '@/lib/theme';

type ItemRowProps = {
  item: { name: string; imageUrl: string | null; biocideNotice: string | null };
  detail: string;
  totalCents?: number;
  /** A control below the item. */
  children?: ReactNode;
};

/** One line of an order, or of the summary before it. */
export function ItemRow({ item, detail, totalCents, children }: ItemRowProps) {
  const isLargeText = useIsLargeText();
  const total = totalCents !== undefined && (
    <Text variant="bodyStrong">{formatMoney(totalCents)}</Text>
  );
  return (
    <View style={styles.container}>
      <View accessible>
        <MediaRow leading={<Thumbnail url={item.imageUrl} />} trailing={!isLargeText && total}>
          <Text variant="bodyStrong">{hyphenateName(item.name)}</Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
          {isLargeText && total}
        </MediaRow>
      </View>
      <BiocideNotice text={item.biocideNotice} />
      {children ? <View style={styles.control}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, padding: spacing.md },
  control: { alignSelf: 'flex-start' },
});
