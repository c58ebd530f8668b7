import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { useIsOnline } from '@/lib/query/connectivity';
import { spacing, useTheme } from '@/lib/theme';

import { IconButton } from './IconButton';
import { Picture, type PictureProps } from './Picture';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ZoomablePictureProps = PictureProps & { label: string };

/** A `Picture` that opens full screen, with pinch and double-tap zoom. */
export function ZoomablePicture({ label, style, ...pictureProps }: ZoomablePictureProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('enlarge', { name: label })}
        onPress={() => setIsOpen(true)}
        style={[styles.trigger, style]}
      >
        <Picture {...pictureProps} style={styles.fill} />
      </Touchable>
      {isOpen && <ZoomViewer {...pictureProps} label={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

type ZoomViewerProps = ZoomablePictureProps & { onClose: () => void };

function ZoomViewer({ url, width, label, tint = 'plain', onClose }: ZoomViewerProps) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  // Offline, only the width that the screen already shows is in the cache.
  const zoomWidth = useIsOnline() ? 1280 : width;
  return (
    <Modal animationType="fade" aria-label={label} statusBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: tints[tint] }]}>
        {/* The tint is light in both themes. */}
        <StatusBar style="dark" />
        <ResumableZoom maxScale={5}>
          <Picture
            url={url}
            width={zoomWidth}
            label={label}
            tint={tint}
            style={{ width: windowSize.width, height: windowSize.height * 0.75 }}
          />
        </ResumableZoom>
        <View style={[styles.header, { top: insets.top + spacing.md }]}>
          <Text variant="heading" color="onTint" style={styles.fill}>
            {label}
          </Text>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </View>
        <Text
          variant="caption"
          color="onTint"
          align="center"
          style={[styles.hint, { bottom: insets.bottom + spacing.xl }]}
        >
          {t('zoomHint')}
        </Text>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  trigger: { overflow: 'hidden' },
  fill: { flex: 1 },
  header: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  hint: { position: 'absolute', left: spacing.screen, right: spacing.screen },
});
