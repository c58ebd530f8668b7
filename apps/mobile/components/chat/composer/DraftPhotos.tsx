import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Skeleton, Thumbnail, Touchable } from '@/components/ui';
import { removeDraftPhoto } from '@/lib/conversations/drafts';
import { usePendingFileUri } from '@/lib/photos/usePendingFileUri';
import { createThemedStyles, radius, spacing } from '@/lib/theme';

const PREVIEW_SIZE = 76;

type DraftPhotosProps = { conversationId: string; photoNames: string[]; isAttaching: boolean };

export function DraftPhotos({ conversationId, photoNames, isAttaching }: DraftPhotosProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  if (photoNames.length === 0 && !isAttaching) return null;
  return (
    <View style={styles.row}>
      {photoNames.map((name, index) => (
        <DraftPhoto
          key={name}
          name={name}
          number={index + 1}
          onRemove={() => removeDraftPhoto(conversationId, name)}
        />
      ))}
      {isAttaching && (
        <View accessible role="progressbar" aria-label={t('photos.preparing')}>
          <Skeleton width={PREVIEW_SIZE} height={PREVIEW_SIZE} borderRadius={radius.thumbnail} />
        </View>
      )}
    </View>
  );
}

type DraftPhotoProps = { name: string; number: number; onRemove: () => void };

function DraftPhoto({ name, number, onRemove }: DraftPhotoProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const uri = usePendingFileUri(name);
  return (
    <View>
      <Thumbnail
        url={uri}
        label={t('photos.attached', { number })}
        size={PREVIEW_SIZE}
        fit="cover"
      />
      <Touchable
        aria-label={t('photos.remove', { number })}
        onPress={onRemove}
        style={styles.remove}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color="onHero" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: spacing.xs },
  removeIcon: { padding: spacing.xs, borderRadius: radius.full, backgroundColor: colors.hero },
}));
