import type { PestSummary } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPlateProps } from '@/components/pests/plateProps';
import { Text, ZoomablePicture } from '@/components/ui';
import { spacing } from '@/lib/theme';

type IdentificationPicturesProps = { pest: PestSummary; photoUrl: string | undefined };

/** The reference plate, beside the user's photo when there is one. */
export function IdentificationPictures({ pest, photoUrl }: IdentificationPicturesProps) {
  const { t } = useTranslation('chat');
  const plate = (
    <ZoomablePicture
      {...getPlateProps(pest)}
      label={pest.name}
      scale={photoUrl ? 0.82 : 0.96}
      style={styles.picture}
    />
  );
  if (!photoUrl) return plate;

  return (
    <View style={styles.row}>
      <View style={styles.column}>
        <ZoomablePicture
          url={photoUrl}
          label={t('identification.yourPhoto')}
          fit="cover"
          style={styles.picture}
        />
        <Text variant="captionStrong" color="textMuted" align="center">
          {t('identification.yourPhoto')}
        </Text>
      </View>
      <View style={styles.column}>
        {plate}
        <Text variant="captionStrong" color="textMuted" align="center">
          {t('identification.reference')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xxs },
  column: { flex: 1, gap: spacing.xs },
  picture: { height: 176 },
});
