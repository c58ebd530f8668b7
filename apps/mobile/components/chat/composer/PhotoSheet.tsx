import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ListCard, ListRow, Notice, OpenSettingsButton, Sheet } from '@/components/ui';
import { spacing } from '@/lib/theme';

import type { PhotoInput } from './usePhotoInput';

const TIPS = [
  { key: 'close', icon: 'scan-outline' },
  { key: 'light', icon: 'sunny-outline' },
  { key: 'safety', icon: 'hand-left-outline' },
] as const;

export function PhotoSheet({ photoInput }: { photoInput: PhotoInput }) {
  const { t } = useTranslation('chat');
  const { isCameraDenied, attachFromSource, closeSheet } = photoInput;
  return (
    <Sheet title={t('photos.add')} onClose={closeSheet}>
      <ListCard>
        {TIPS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`photos.tips.${key}.title`)}
            subtitle={t(`photos.tips.${key}.detail`)}
          />
        ))}
      </ListCard>
      <View style={styles.actions}>
        {isCameraDenied ? (
          <Notice icon="camera-outline" message={t('photos.cameraDenied')}>
            <OpenSettingsButton />
          </Notice>
        ) : (
          <Button
            icon="camera"
            label={t('photos.camera')}
            onPress={() => attachFromSource('camera')}
          />
        )}
        <Button
          variant={isCameraDenied ? 'primary' : 'outline'}
          icon="images-outline"
          label={t('photos.gallery')}
          onPress={() => attachFromSource('gallery')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
