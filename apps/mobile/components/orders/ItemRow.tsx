import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BiocideNotice } from '@/components/shop/BiocideNotice';
import { Text, Thumbnail } from '@/components/ui';
import { formatMoney } from '@/lib/format';
import { hyphenateName } from '@/lib/pests/hyphenation';
import { spacing } from '@/lib/theme';

type ItemRowProps = {
  item: { name: string; imageUrl: string | null; biocideNotice: string | null };
  detail: string;
  totalCents?: number;
  /** A control below the item. */
  children?: ReactNode;
};

/** One line of an order, or of the summary before it. */
export function ItemRow({ item, detail, totalCents, children }: ItemRowProps) {
  return (
    <View style={styles.container}>
      <View accessible style={styles.row}>
        <Thumbnail url={item.imageUrl} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{hyphenateName(item.name)}</Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </View>
        {totalCents !== undefined && <Text variant="bodyStrong">{formatMoney(totalCents)}</Text>}
      </View>
      <BiocideNotice text={item.biocideNotice} />
      {children ? <View style={styles.control}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  control: { alignSelf: 'flex-start' },
});
