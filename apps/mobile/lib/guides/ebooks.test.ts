import { createDocuments, stallUntilAborted } from '@/tests/documents';
import { provideTestServices } from '@/tests/services';

import { cancelEbookDownload, downloadEbook, openEbook, useEbookStore } from './ebooks';

const EBOOK = { id: 'handbook', pdfUrl: '/ebooks/first.pdf' };
const NEW_VERSION = { ...EBOOK, pdfUrl: '/ebooks/second.pdf' };

function provideDocuments(...parameters: Parameters<typeof createDocuments>) {
  const documents = createDocuments(...parameters);
  provideTestServices({ documents });
  return documents;
}

function getDownload() {
  return useEbookStore.getState().downloadsById[EBOOK.id];
}

beforeEach(() => useEbookStore.setState(useEbookStore.getInitialState()));

test('reports the fraction that has arrived', async () => {
  provideDocuments(async ({ onProgress }) => onProgress?.({ bytesWritten: 1, totalBytes: 4 }));
  const result = downloadEbook(EBOOK);
  expect(getDownload()).toMatchObject({ status: 'running', fraction: 0.25 });
  await result;
});

test('starts one download for two requests', async () => {
  const documents = provideDocuments();
  await Promise.all([downloadEbook(EBOOK), downloadEbook(EBOOK)]);
  expect(documents.download).toHaveBeenCalledTimes(1);
});

test('does not report a cancelled download as failed', async () => {
  provideDocuments(stallUntilAborted);
  const result = downloadEbook(EBOOK);
  cancelEbookDownload(EBOOK);
  await result;
  expect(getDownload()).toBeUndefined();
});

test('replaces the stored version with a new one', async () => {
  const documents = provideDocuments();
  await downloadEbook(EBOOK);
  await downloadEbook(NEW_VERSION);
  expect(Object.keys(await documents.list())).toEqual(['handbook.second.pdf']);
});

test('opens the stored version after a new one failed to download', async () => {
  const documents = provideDocuments();
  await downloadEbook(EBOOK);
  documents.download.mockRejectedValueOnce(new Error('Connection lost.'));
  await downloadEbook(NEW_VERSION);
  await openEbook(NEW_VERSION);
  expect(documents.open).toHaveBeenCalledWith(
    'file:///ebooks/handbook.first.pdf',
    'application/pdf',
  );
});
