import type { Article } from '@cranny/api-client';
import { create } from 'zustand';

import { downloadDocument } from '@/lib/documents/download';
import { getServices } from '@/lib/services';

// The directory is the only record of what is stored. A file is named `<id>.<version>.pdf`, where
// the version is the name of the server's file, which changes with the text and the language.

export type Ebook = Pick<Article, 'id'> & { pdfUrl: string };

type EbookDownload =
  | { status: 'running'; fraction: number; controller: AbortController }
  | { status: 'failed'; error: unknown };

type EbookState = {
  urisByName: Record<string, string>;
  downloadsById: Record<string, EbookDownload | undefined>;
};

export const useEbookStore = create<EbookState>(() => ({ urisByName: {}, downloadsById: {} }));

function getFileName({ id, pdfUrl }: Ebook): string {
  return `${id}.${pdfUrl.split('/').pop()}`;
}

function listFileNames({ urisByName }: EbookState, { id }: Ebook): string[] {
  return Object.keys(urisByName).filter((name) => name.startsWith(`${id}.`));
}

function setDownload({ id }: Ebook, download: EbookDownload | undefined): void {
  useEbookStore.setState(({ downloadsById }) => ({
    downloadsById: { ...downloadsById, [id]: download },
  }));
}

async function removeFiles(names: string[]): Promise<void> {
  await Promise.all(names.map((name) => getServices().documents.remove('ebooks', name)));
  await loadStoredEbooks();
}

export async function loadStoredEbooks(): Promise<void> {
  useEbookStore.setState({ urisByName: await getServices().documents.list('ebooks') });
}

export function getStoredVersion(state: EbookState, ebook: Ebook): 'current' | 'other' | 'none' {
  if (getFileName(ebook) in state.urisByName) return 'current';
  return listFileNames(state, ebook).length > 0 ? 'other' : 'none';
}

/** Another stored version is removed only after the download has succeeded. */
export async function downloadEbook(ebook: Ebook): Promise<void> {
  if (useEbookStore.getState().downloadsById[ebook.id]?.status === 'running') return;
  const name = getFileName(ebook);
  const controller = new AbortController();
  const setFraction = (fraction: number) =>
    setDownload(ebook, { status: 'running', fraction, controller });
  setFraction(0);
  try {
    await downloadDocument({
      url: ebook.pdfUrl,
      directory: 'ebooks',
      name,
      signal: controller.signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        setFraction(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
    const storedNames = listFileNames(useEbookStore.getState(), ebook);
    await removeFiles(storedNames.filter((storedName) => storedName !== name));
    setDownload(ebook, undefined);
  } catch (error) {
    setDownload(ebook, controller.signal.aborted ? undefined : { status: 'failed', error });
  }
}

export function cancelEbookDownload({ id }: Ebook): void {
  const download = useEbookStore.getState().downloadsById[id];
  if (download?.status === 'running') download.controller.abort();
}

export async function openEbook(ebook: Ebook): Promise<void> {
  const state = useEbookStore.getState();
  const [name = ''] = listFileNames(state, ebook);
  const uri = state.urisByName[name];
  if (!uri) throw new Error(`No file is stored for the e-book with id=${ebook.id}.`);
  await getServices().documents.open(uri, 'application/pdf');
}

export async function removeEbook(ebook: Ebook): Promise<void> {
  await removeFiles(listFileNames(useEbookStore.getState(), ebook));
  setDownload(ebook, undefined);
}
