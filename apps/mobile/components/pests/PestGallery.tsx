import type { Pest } from '@cranny/api-client';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, Text, Touchable, ZoomablePicture } from '@/components/ui';
import { openLink } from '@/lib/guides/links';
import { spacing, useTheme } from '@/lib/theme';

import { getPlateProps } from './plateProps';

const PICTURE_HEIGHT = 300;

/** The plate, then the reference photos, as pages. */
export function PestGallery({ pest }: { pest: Pest }) {
  const { t } = useTranslation('pests');
  const { tints } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const pageCount = pest.photos.length + 1;
  const position = { number: pageIndex + 1, total: pageCount };
  const visiblePhoto = pest.photos[pageIndex - 1];
  const pageStyle = { width, height: PICTURE_HEIGHT };

  function showNextPage() {
    const nextIndex = (pageIndex + 1) % pageCount;
    pagerRef.current?.scrollTo({ x: nextIndex * width, animated: !isMotionReduced });
  }

  return (
    <View>
      <View style={{ paddingTop: insets.top, backgroundColor: tints[pest.category] }}>
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          scrollEnabled={pageCount > 1}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
        >
          <ZoomablePicture
            {...getPlateProps(pest)}
            width={1280}
            label={pest.name}
            scale={0.84}
            style={pageStyle}
          />
          {pest.photos.map(({ url }, index) => (
            <ZoomablePicture
              key={url}
              url={url}
              width={1280}
              label={t('gallery.photo', { name: pest.name, number: index + 1 })}
              tint={pest.category}
              fit="cover"
              style={pageStyle}
            />
          ))}
        </ScrollView>
        {pageCount > 1 && (
          <Touchable
            aria-label={t('gallery.next', position)}
            onPress={showNextPage}
            style={styles.position}
          >
            <Badge icon="images-outline" label={t('gallery.position', position)} />
          </Touchable>
        )}
      </View>
      {visiblePhoto && <PhotoCredit photo={visiblePhoto} />}
    </View>
  );
}

function PhotoCredit({ photo }: { photo: Pest['photos'][number] }) {
  const { t } = useTranslation('pests');
  const { author, licence, sourceUrl } = photo;
  const credit = (
    <Text variant="caption" color={sourceUrl ? 'link' : 'textMuted'}>
      {t('gallery.credit', { author, licence })}
    </Text>
  );
  if (!sourceUrl) return <View style={styles.credit}>{credit}</View>;
  return (
    <Touchable role="link" onPress={() => openLink(sourceUrl)} style={styles.credit}>
      {credit}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    right: spacing.screen,
    bottom: spacing.xs,
    justifyContent: 'center',
  },
  credit: { marginBottom: -spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
