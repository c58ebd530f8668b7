import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { REQUEST_TIMEOUT_MS } from '@/lib/api/transport';
import { getDraft, updateDraft } from '@/lib/conversations/drafts';
import { deleteConversation } from '@/lib/conversations/queries';
import type { UploadRequest } from '@/lib/services/types';
import { switchUser } from '@/lib/session/session';
import { loadPersistedStores } from '@/lib/storage/persistedStore';
import { createErrorResponse, mockApi } from '@/tests/api';
import { createPendingFiles } from '@/tests/pendingFiles';
import { provideTestServices } from '@/tests/services';

import { moveEntryToDraft, sendDraft, sendText } from './actions';
import { retryOutbox } from './delivery';
import { getConversationEntries, useOutboxStore } from './store';
import './useOutboxDelivery';

const CHAT = 'chat-1';
const OUTBOX_KEY = 'cranny.store.user.outbox';

type MessageBody = { id: string; text: string; imageUrls: string[] };

const pendingFiles = createPendingFiles();
const upload = jest.fn<Promise<{ status: number; body: string }>, [UploadRequest]>();
/** Runs when a message request arrives. It can throw, or return the response to send. */
const intercept = jest.fn<unknown, [Request]>();
let receivedMessages: MessageBody[];
let requests: string[];

function failNetwork(): never {
  throw new TypeError('Network request failed');
}

function getReceivedTexts(): string[] {
  return receivedMessages.map(({ text }) => text);
}

async function acceptUpload({ fileUri }: UploadRequest) {
  return { status: 200, body: JSON.stringify({ url: `/media/${fileUri.split('/').at(-1)}` }) };
}

function draftPhotos(photoNames: string[], text = '') {
  photoNames.forEach((name) => pendingFiles.names.add(name));
  updateDraft(CHAT, { photoNames, text });
}

function createMessageHandler(conversationId: string) {
  return async (request: Request) => {
    const body: MessageBody = await request.json();
    receivedMessages.push(body);
    const response = await intercept(request);
    return response ?? { userMessage: { ...body, conversationId }, messages: [] };
  };
}

beforeEach(async () => {
  provideTestServices({ pendingFiles, uploader: { upload } });
  await switchUser('token');
  onlineManager.setOnline(true);
  upload.mockReset().mockImplementation(acceptUpload);
  intercept.mockReset();
  receivedMessages = [];
  requests = mockApi({
    'POST /conversations': () => ({}),
    'POST /conversations/chat-1/messages': createMessageHandler('chat-1'),
    'POST /conversations/chat-2/messages': createMessageHandler('chat-2'),
    'DELETE /conversations/chat-1': () => new Response(null, { status: 204 }),
  });
});

afterEach(() => jest.useRealTimers());

describe('delivery', () => {
  test('an acknowledged message leaves the outbox', async () => {
    await sendText(CHAT, 'a beetle');
    expect(getReceivedTexts()).toEqual(['a beetle']);
    expect(getConversationEntries(CHAT)).toEqual([]);
  });

  test('a later message of a conversation takes one request', async () => {
    await sendText(CHAT, 'first');
    requests.length = 0;
    await sendText(CHAT, 'second');
    expect(requests).toEqual(['POST /conversations/chat-1/messages']);
  });

  test('a message recreates a conversation that another phone deleted', async () => {
    await sendText(CHAT, 'first');
    requests.length = 0;
    intercept.mockReturnValueOnce(createErrorResponse(404, 'not_found'));
    await sendText(CHAT, 'second');
    expect(requests).toContain('POST /conversations');
    expect(getConversationEntries(CHAT)).toEqual([]);
  });

  test('messages written offline are sent once and in order on reconnect', async () => {
    onlineManager.setOnline(false);
    for (const text of ['first', 'second', 'third']) await sendText(CHAT, text);
    expect(requests).toEqual([]);
    onlineManager.setOnline(true);
    await Promise.all([retryOutbox(), retryOutbox()]);
    expect(getReceivedTexts()).toEqual(['first', 'second', 'third']);
  });

  test('a retry after a lost response repeats the message id', async () => {
    intercept.mockImplementationOnce(failNetwork);
    await sendText(CHAT, 'a beetle');
    await retryOutbox();
    expect(receivedMessages).toHaveLength(2);
    expect(receivedMessages[1]).toEqual(receivedMessages[0]);
  });

  test('a failing message holds back the later ones of its conversation', async () => {
    intercept.mockImplementation(() => createErrorResponse(500, 'internal_error'));
    await sendText(CHAT, 'first');
    await sendText(CHAT, 'second');
    expect(getReceivedTexts()).not.toContain('second');
  });

  test('a rejected message does not hold back another conversation', async () => {
    intercept.mockReturnValueOnce(createErrorResponse(422, 'validation_failed'));
    await sendText(CHAT, 'rejected');
    await sendText('chat-2', 'accepted');
    expect(getReceivedTexts()).toEqual(['rejected', 'accepted']);
  });

  test('a request without a response fails at the timeout and keeps its text', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    intercept.mockImplementation(({ signal }) => {
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
      signal.throwIfAborted();
    });
    await sendText(CHAT, 'a beetle');
    expect(getConversationEntries(CHAT)).toMatchObject([
      { text: 'a beetle', failure: { code: 'timeout', isFinal: false } },
    ]);
  });
});

describe('storage', () => {
  test('a message is on disk before its request starts', async () => {
    let storedValue: string | null = null;
    intercept.mockImplementation(async () => {
      storedValue = await AsyncStorage.getItem(OUTBOX_KEY);
    });
    await sendText(CHAT, 'a beetle');
    expect(storedValue).toContain('a beetle');
  });

  test('an outbox stored in format version 1 is delivered after a restart', async () => {
    const entry = {
      id: 'message-1',
      conversationId: CHAT,
      text: 'a moth',
      photos: [{ fileName: 'a.jpg', url: '/media/a' }],
      audioTranscript: false,
      createdAt: '2027-01-10T12:00:00.000Z',
      failure: { code: 'timeout', isFinal: false },
    };
    await AsyncStorage.setItem(
      OUTBOX_KEY,
      JSON.stringify({ version: 1, state: { entries: [entry] } }),
    );
    await loadPersistedStores();
    await retryOutbox();
    expect(receivedMessages).toMatchObject([{ id: 'message-1', imageUrls: ['/media/a'] }]);
  });

  test('signing out removes the entries and their files', async () => {
    onlineManager.setOnline(false);
    draftPhotos(['a.jpg']);
    await sendDraft(CHAT);
    await switchUser(null);
    expect(useOutboxStore.getState().entries).toEqual([]);
    expect(pendingFiles.names.size).toBe(0);
  });
});

describe('photos', () => {
  test('the message waits until every photo is uploaded', async () => {
    upload.mockImplementationOnce(acceptUpload).mockImplementationOnce(failNetwork);
    draftPhotos(['a.jpg', 'b.jpg']);
    await sendDraft(CHAT);
    expect(receivedMessages).toEqual([]);
  });

  test('a retry uploads only the remaining photo', async () => {
    upload.mockImplementationOnce(acceptUpload).mockImplementationOnce(failNetwork);
    draftPhotos(['a.jpg', 'b.jpg']);
    await sendDraft(CHAT);
    await retryOutbox();
    expect(upload).toHaveBeenCalledTimes(3);
    expect(receivedMessages).toMatchObject([{ imageUrls: ['/media/a.jpg', '/media/b.jpg'] }]);
  });

  test('files are deleted after delivery', async () => {
    draftPhotos(['a.jpg']);
    await sendDraft(CHAT);
    expect(pendingFiles.names.size).toBe(0);
  });

  test('a missing file is a final failure', async () => {
    updateDraft(CHAT, { photoNames: ['missing.jpg'] });
    await sendDraft(CHAT);
    expect(getConversationEntries(CHAT)[0]?.failure).toEqual({
      code: 'missing_photo',
      isFinal: true,
    });
  });

  test('editing a rejected message restores its text and the photos that exist', async () => {
    draftPhotos(['a.jpg', 'b.jpg'], 'in the wardrobe');
    pendingFiles.names.delete('a.jpg');
    await sendDraft(CHAT);
    await moveEntryToDraft(getConversationEntries(CHAT)[0]!);
    expect(getDraft(CHAT)).toMatchObject({ text: 'in the wardrobe', photoNames: ['b.jpg'] });
    expect([...pendingFiles.names]).toEqual(['b.jpg']);
  });
});

describe('deleting a conversation', () => {
  test('removes its entries and their files', async () => {
    upload.mockImplementation(failNetwork);
    draftPhotos(['a.jpg']);
    await sendDraft(CHAT);
    await deleteConversation(CHAT);
    expect(getConversationEntries(CHAT)).toEqual([]);
    expect(pendingFiles.names.size).toBe(0);
  });

  test('during an upload prevents the message', async () => {
    let deletion = Promise.resolve();
    upload.mockImplementation(async (request) => {
      const entriesRemoved = new Promise((resolve) => useOutboxStore.subscribe(resolve));
      deletion = deleteConversation(CHAT);
      await entriesRemoved;
      return acceptUpload(request);
    });
    draftPhotos(['a.jpg']);
    await sendDraft(CHAT);
    await deletion;
    expect(requests).not.toContain('POST /conversations');
  });

  test('keeps its entries when the server cannot be reached', async () => {
    mockApi({ 'POST /conversations': failNetwork, 'DELETE /conversations/chat-1': failNetwork });
    await sendText(CHAT, 'a beetle');
    await expect(deleteConversation(CHAT)).rejects.toMatchObject({ code: 'unreachable' });
    expect(getConversationEntries(CHAT)).toHaveLength(1);
  });
});
