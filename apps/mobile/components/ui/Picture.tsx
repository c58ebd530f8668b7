import { Image, type ImageSource } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getAssetUrl, type PictureWidth } from '@/lib/api/pictures';
import { getAuthorizationHeader, resolveApiUrl } from '@/lib/api/transport';
import { STORED_PICTURE_WIDTH, useStoredPictureUri } from '@/lib/offline/pictureStore';
import { useIsOnline } from '@/lib/query/connectivity';
import { useToken } from '@/lib/session/session';
import { radius, useTheme, type TintName } from '@/lib/theme';

import { Icon } from './Icon';

const DEFAULT_WIDTH = 512;

export type PictureProps = {
  /** A server picture (`/assets/…`), a user's photo (`/media/…`) or a local file's URI. */
  url: string | null | undefined;
  /** The width in pixels to request for a server picture. */
  width?: PictureWidth;
  /** The accessible name. Omit it when adjacent text names the picture. */
  label?: string;
  tint?: TintName;
  /** Clockwise rotation in degrees, for plates. */
  tilt?: number;
  /** Magnifies (above 1) or insets (below 1) the picture within its frame. */
  scale?: number;
  fit?: 'contain' | 'cover';
  /** Must give the frame a size. */
  style?: StyleProp<ViewStyle>;
};

function useImageSource(url: PictureProps['url'], width: PictureWidth): ImageSource | null {
  const token = useToken();
  return useMemo(() => {
    if (!url) return null;
    if (url.startsWith('/assets/')) return { uri: getAssetUrl(url, width) };
    if (!url.startsWith('/')) return { uri: url };
    return token ? { uri: resolveApiUrl(url), headers: getAuthorizationHeader(token) } : null;
  }, [url, width, token]);
}

export function Picture({
  url,
  width = DEFAULT_WIDTH,
  label,
  tint = 'plain',
  tilt = 0,
  scale = 1,
  fit = 'contain',
  style,
}: PictureProps) {
  const { tints } = useTheme();
  const requestedSource = useImageSource(url, width);
  // A list or a card has usually cached this width, so it stands in for a larger one.
  const previewSource = useImageSource(width > DEFAULT_WIDTH ? url : null, DEFAULT_WIDTH);
  const storedUri = useStoredPictureUri(url);
  const isOnline = useIsOnline();
  // A failure holds for one URL and connection state, so reconnecting loads the picture again.
  const getAttemptKey = ({ uri }: ImageSource) => `${uri} ${isOnline}`;
  const [failedAttemptKeys, setFailedAttemptKeys] = useState<string[]>([]);
  const remoteSource = [requestedSource, previewSource].find(
    (candidate) => candidate && !failedAttemptKeys.includes(getAttemptKey(candidate)),
  );
  const hasFailed = remoteSource !== requestedSource;

  const showsStoredCopy = storedUri && (width <= STORED_PICTURE_WIDTH || !isOnline || hasFailed);
  const source = showsStoredCopy ? { uri: storedUri } : remoteSource;

  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.frame, { backgroundColor: tints[tint] }, style]}
    >
      {source ? (
        <Image
          source={source}
          accessibilityLabel=""
          recyclingKey={url}
          cachePolicy="memory-disk"
          contentFit={fit}
          placeholder={showsStoredCopy ? undefined : (storedUri ?? previewSource)}
          placeholderContentFit={fit}
          onError={() => setFailedAttemptKeys((keys) => [...keys, getAttemptKey(source)])}
          style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${tilt}deg` }, { scale }] }]}
        />
      ) : (
        <View style={styles.unavailable}>
          <Icon name="image-outline" color="onTint" />
        </View>
      )}
    </View>
  );
}

/** The small square picture of a list row. */
export function Thumbnail({ size = 52, ...props }: PictureProps & { size?: number }) {
  return (
    <Picture
      width={192}
      style={{ width: size, height: size, borderRadius: radius.thumbnail }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  unavailable: { opacity: 0.35 },
});
