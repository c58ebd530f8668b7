import type { Identification, PestSummary } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPlateProps } from '@/components/pests/plateProps';
import { HEADER_HEIGHT, Text, ZoomablePicture } from '@/components/ui';
import { formatSizeRange } from '@/lib/pests/size';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '@/lib/theme';

export const HERO_HEIGHT = 280;

/** The plate with its size, beside the user's photos when there are any. */
export function ResultHero({ pest, imageUrls }: Pick<Identification, 'pest' | 'imageUrls'>) {
  const { tints } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: tints[pest.category] }}>
      {imageUrls.length > 0 ? (
        <PhotoComparison pest={pest} imageUrls={imageUrls} />
      ) : (
        <Plate pest={pest} />
      )}
    </View>
  );
}

function PhotoComparison({ pest, imageUrls }: Pick<Identification, 'pest' | 'imageUrls'>) {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const earlierUrls = imageUrls.slice(0, -1);
  return (
    <View style={styles.comparison}>
      <View style={styles.pair}>
        <View style={styles.half}>
          <ZoomablePicture
            url={imageUrls.at(-1)}
            label={t('yourPhoto')}
            fit="cover"
            style={styles.tile}
          />
          <Text variant="captionStrong" color="onTint" align="center">
            {t('yourPhoto')}
          </Text>
        </View>
        <View style={styles.half}>
          <ZoomablePicture
            {...getPlateProps(pest)}
            label={pest.name}
            scale={0.9}
            style={styles.tile}
          />
          <Text variant="captionStrong" color="onTint" align="center">
            {`${t('reference')} · ${formatSizeRange(pest)}`}
          </Text>
        </View>
      </View>
      {earlierUrls.length > 0 && (
        <View style={styles.thumbnails}>
          {earlierUrls.map((url, index) => (
            <ZoomablePicture
              key={url}
              url={url}
              label={t('numberedPhoto', { number: index + 1 })}
              fit="cover"
              style={styles.thumbnail}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function Plate({ pest }: { pest: PestSummary }) {
  const styles = useStyles();
  return (
    <View>
      <ZoomablePicture
        {...getPlateProps(pest)}
        label={pest.name}
        scale={0.88}
        style={styles.plate}
      />
      <View style={styles.size}>
        <Text variant="captionStrong" color="onTint" align="center">
          {formatSizeRange(pest)}
        </Text>
        <View style={styles.bracket} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plate: { height: HERO_HEIGHT },
  size: { position: 'absolute', left: spacing.screen, bottom: spacing.md, pointerEvents: 'none' },
  bracket: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.onTint },
  comparison: {
    gap: spacing.sm,
    paddingTop: HEADER_HEIGHT + spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
  },
  pair: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1, gap: spacing.sm },
  tile: { aspectRatio: 1, borderRadius: radius.card, borderWidth: 2, borderColor: colors.onHero },
  thumbnails: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  thumbnail: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: radius.thumbnail },
}));
