import { Asset } from 'expo-asset';

import { getAssetUrl } from '@/lib/api/pictures';
import { getStoredPictureUri, STORED_PICTURE_WIDTH } from '@/lib/offline/pictureStore';
import { getServices } from '@/lib/services';
import { fontFiles, typography } from '@/lib/theme';

import { listFigurePaths, replaceFigurePaths } from './html';

// The web view has no file access, so fonts and stored pictures reach it as data URIs.

const FONT_FACES = [
  { font: typography.title, descriptors: 'font-family: Title; font-weight: bold' },
  { font: typography.body, descriptors: 'font-family: Body' },
  { font: typography.bodyStrong, descriptors: 'font-family: Body; font-weight: bold' },
  { font: typography.scientific, descriptors: 'font-family: Body; font-style: italic' },
];

/** The `@font-face` rules. One that cannot be read is left out, and the system font replaces it. */
export async function loadFontRules(): Promise<string> {
  const results = await Promise.allSettled(
    FONT_FACES.map(async ({ font, descriptors }) => {
      const asset = await Asset.fromModule(fontFiles[font.fontFamily]).downloadAsync();
      const base64 = await getServices().documents.readBase64(asset.localUri ?? asset.uri);
      return `@font-face { ${descriptors}; src: url(data:font/ttf;base64,${base64}); }`;
    }),
  );
  return results.map((result) => (result.status === 'fulfilled' ? result.value : '')).join('');
}

/** Embeds each stored figure. The others keep loading from the server. */
export async function embedFigures(html: string): Promise<string> {
  const dataUris = new Map<string, string>();
  await Promise.allSettled(
    listFigurePaths(html).map(async (path) => {
      const uri = getStoredPictureUri(path);
      if (!uri) return;
      dataUris.set(path, `data:image/webp;base64,${await getServices().documents.readBase64(uri)}`);
    }),
  );
  return replaceFigurePaths(
    html,
    (path) => dataUris.get(path) ?? getAssetUrl(path, STORED_PICTURE_WIDTH),
  );
}
