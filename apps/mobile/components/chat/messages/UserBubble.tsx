import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, ZoomablePicture } from '@/components/ui';
import { useUploadProgressStore, type OutboxPhoto } from '@/lib/outbox/store';
import { usePendingFileUri } from '@/lib/photos/usePendingFileUri';
import { createThemedStyles, radius, spacing } from '@/lib/theme';

export function UserBubble({ text, photos }: { text: string; photos: OutboxPhoto[] }) {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo, index) => (
            <MessagePhoto key={photo.fileName ?? photo.url} photo={photo} number={index + 1} />
          ))}
        </View>
      )}
      {text !== '' && (
        <View style={styles.bubble}>
          <Text color="onHero" selectable>
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}

function MessagePhoto({ photo, number }: { photo: OutboxPhoto; number: number }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const localUri = usePendingFileUri(photo.fileName);
  const progress = useUploadProgressStore((state) => state[photo.fileName ?? '']);
  return (
    <View>
      <ZoomablePicture
        url={localUri ?? photo.url}
        label={t('photos.attached', { number })}
        fit="cover"
        style={styles.photo}
      />
      {progress !== undefined && (
        <View
          accessible
          role="progressbar"
          aria-label={t('delivery.uploading')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(progress * 100)}
          style={styles.progressTrack}
        >
          <View style={[styles.progressFill, { width: `${progress * 100}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  message: { alignItems: 'flex-end', gap: spacing.xs },
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderBottomRightRadius: 6,
    backgroundColor: colors.hero,
  },
  photos: { flexDirection: 'row', gap: spacing.xs },
  photo: { width: 88, height: 88, borderRadius: radius.thumbnail },
  progressTrack: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.scrim,
  },
  progressFill: { height: '100%', minWidth: 6, backgroundColor: colors.accent },
}));
