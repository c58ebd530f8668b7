import type { Product } from '@cranny/api-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Thumbnail, Touchable, ZoomablePicture } from '@/components/ui';
import { radius, spacing, useTheme } from '@/lib/theme';

export const GALLERY_HEIGHT = 320;

export function ProductGallery({ product: { name, images } }: { product: Product }) {
  const { t } = useTranslation('shop');
  const { colors, tints } = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedIndex, setSelectedIndex] = useState(0);
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: tints.plain }}>
      <ZoomablePicture
        url={images[selectedIndex]}
        width={1280}
        label={name}
        scale={0.88}
        style={styles.picture}
      />
      {images.length > 1 && (
        <View role="radiogroup" aria-label={name} style={styles.thumbnails}>
          {images.map((url, index) => (
            <Touchable
              key={url}
              role="radio"
              aria-label={t('product.picture', { name, number: index + 1 })}
              aria-checked={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
              style={[
                styles.thumbnail,
                { borderColor: index === selectedIndex ? colors.onTint : tints.plain },
              ]}
            >
              <Thumbnail url={url} size={44} />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { height: GALLERY_HEIGHT },
  thumbnails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  thumbnail: { borderWidth: 2, borderRadius: radius.thumbnail + 2 },
});
