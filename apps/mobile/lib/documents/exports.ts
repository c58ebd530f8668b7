import { runWithToken } from '@/lib/api/client';
import { getAuthorizationHeader } from '@/lib/api/transport';
import { getServices } from '@/lib/services';

import { downloadDocument } from './download';

type ApiDocument = { path: string; name: string; mimeType: string };

/**
 * Downloads one of the user's own documents and opens the share sheet. The file outlives the
 * sheet, because Android reports it closed before the receiving app has read the file.
 */
export async function shareApiDocument({ path, name, mimeType }: ApiDocument): Promise<void> {
  const uri = await runWithToken((token) =>
    downloadDocument({
      url: path,
      directory: 'exports',
      name,
      headers: getAuthorizationHeader(token),
    }),
  );
  await getServices().documents.share(uri, mimeType);
}

/** Runs at each start of the app and when the user changes. */
export function clearExports(): Promise<void> {
  return getServices().documents.clear('exports');
}
