import type { Message } from '@cranny/api-client';

import type { OutboxEntry } from '@/lib/outbox/store';

export type ThreadItem =
  | {
      type: 'message';
      id: string;
      message: Message;
      /** The message belongs to the last turn, so its quick replies and Retry still apply. */
      isCurrent: boolean;
      /** The user's message that this one answers. */
      prompt: Message | undefined;
    }
  | { type: 'unsent'; id: string; entry: OutboxEntry; isNextInQueue: boolean };

/** Merges stored messages (newest first) and outbox entries into the thread, oldest first. */
export function buildThread(messages: Message[], entries: OutboxEntry[]): ThreadItem[] {
  // After a lost response, a message is both stored and still in the outbox.
  const storedIds = new Set(messages.map(({ id }) => id));
  const unsentEntries = entries.filter(({ id }) => !storedIds.has(id));
  const lastPrompt = messages.find(({ role }) => role === 'user');
  const revisedIds = new Set(
    messages.flatMap(({ identification }) =>
      identification && identification.status !== 'current' ? [identification.id] : [],
    ),
  );

  const items: ThreadItem[] = [];
  let prompt: Message | undefined;
  for (const message of [...messages].reverse()) {
    if (message.role === 'user') prompt = message;
    if (message.plan && revisedIds.has(message.plan.identificationId)) continue;
    const isCurrent = unsentEntries.length === 0 && prompt === lastPrompt;
    items.push({ type: 'message', id: message.id, message, isCurrent, prompt });
  }
  for (const [index, entry] of unsentEntries.entries()) {
    items.push({ type: 'unsent', id: entry.id, entry, isNextInQueue: index === 0 });
  }
  return items;
}

/** The index of the user's latest message, or 0 when there is none. */
export function findLastPromptIndex(items: ThreadItem[]): number {
  const isPrompt = items.map((item) => item.type === 'unsent' || item.message.role === 'user');
  return Math.max(isPrompt.lastIndexOf(true), 0);
}
