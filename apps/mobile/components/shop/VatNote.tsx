import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { spacing } from '@/lib/theme';

import { ShippingSheet } from './ShippingSheet';

/** The VAT and shipping note that accompanies prices. It opens the shipping rates. */
export function VatNote() {
  const { t } = useTranslation('shop');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.note}>
        <Text variant="caption" color="textMuted">
          {t('vatNote')}{' '}
          <Text variant="captionStrong" color="link">
            {t('shippingLink')}
          </Text>
        </Text>
      </Touchable>
      {isSheetOpen && <ShippingSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  note: { alignSelf: 'flex-start', justifyContent: 'center', paddingVertical: spacing.md },
});
