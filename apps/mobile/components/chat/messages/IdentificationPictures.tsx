import type { PestSummary } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, ZoomablePicture } from '@/components/ui';
import { getPlateTilt } from '@/lib/plateTilt';
import { spacing } from '@/lib/theme';

type IdentificationPicturesProps = { pest: PestSummary; photoUrl: string | undefined };

/** The reference plate, beside the user's photo when there is one. */
export function IdentificationPictures({ pest, photoUrl }: IdentificationPicturesProps) {
  const { t } = useTranslation('chat');
  const plate = (
    <ZoomablePicture
      url={pest.plateUrl}
      label={pest.name}
      tint={pest.category}
      tilt={getPlateTilt(pest)}
      scale={photoUrl ? 0.82 : 0.96}
      style={styles.fill}
    />
  );
  if (!photoUrl) return <View style={styles.row}>{plate}</View>;
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <ZoomablePicture
          url={photoUrl}
          label={t('identification.yourPhoto')}
          fit="cover"
          style={styles.fill}
        />
        <Badge label={t('identification.yourPhoto')} style={styles.caption} />
      </View>
      <View style={styles.fill}>
        {plate}
        <Badge label={t('identification.reference')} style={styles.caption} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xxs, height: 176 },
  fill: { flex: 1 },
  caption: { position: 'absolute', left: spacing.sm, bottom: spacing.sm, pointerEvents: 'none' },
});
