import type { Message } from '@cranny/api-client';

import type { OutboxEntry } from '@/lib/outbox/store';

import { buildThread } from './thread';

function createMessage(id: string, role: Message['role'], fields = {}): Message {
  return { id, role, ...fields } as Message;
}

function getCurrentIds(messages: Message[], entries: OutboxEntry[] = []): string[] {
  return buildThread(messages, entries)
    .filter((item) => item.type === 'message' && item.isCurrent)
    .map(({ id }) => id);
}

const TWO_TURNS = [
  createMessage('reply-2', 'advisor'),
  createMessage('prompt-2', 'user'),
  createMessage('reply-1', 'advisor'),
  createMessage('prompt-1', 'user'),
];

test('only the last turn is current', () => {
  expect(getCurrentIds(TWO_TURNS)).toEqual(['prompt-2', 'reply-2']);
});

test('no turn is current while a message is unsent', () => {
  expect(getCurrentIds(TWO_TURNS, [{ id: 'prompt-3' } as OutboxEntry])).toEqual([]);
});

test('a message that is both stored and in the outbox appears once', () => {
  const items = buildThread(TWO_TURNS, [{ id: 'prompt-2' } as OutboxEntry]);
  expect(items.map(({ id }) => id)).toEqual(['prompt-1', 'reply-1', 'prompt-2', 'reply-2']);
});

test('the plan of a revised result is hidden', () => {
  const messages = [
    createMessage('plan', 'advisor', { plan: { identificationId: 'result-1' } }),
    createMessage('result', 'advisor', { identification: { id: 'result-1', status: 'revised' } }),
  ];
  expect(buildThread(messages, []).map(({ id }) => id)).toEqual(['result']);
});
