import type { Message } from '@cranny/api-client';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import type { Microphone, Permission, Photos } from '@/lib/services/types';
import { switchUser } from '@/lib/session/session';
import { mockApi } from '@/tests/api';
import { createDocuments } from '@/tests/documents';
import { createPendingFiles } from '@/tests/pendingFiles';
import { createResult } from '@/tests/plans';
import { provideTestServices } from '@/tests/services';

// The router's test helper mocks Reanimated incompletely; screens must load after this line.
jest.dontMock('react-native-reanimated');
jest.mock('@/components/app/BackgroundTasks', () => ({ BackgroundTasks: () => null }));

const WAIT_OPTIONS = { timeout: 20_000 };

function createMessage(id: string, fields: Partial<Message>): Message {
  return {
    id,
    conversationId: 'chat-1',
    role: 'advisor',
    kind: 'text',
    text: id,
    imageUrls: [],
    audioTranscript: false,
    quickReplies: [],
    question: null,
    identification: null,
    plan: null,
    isEmergency: false,
    phoneNumbers: [],
    isAiGenerated: true,
    createdAt: '2027-01-10T12:00:00Z',
    ...fields,
  };
}

/** Opens a chat that holds `messages`, newest first, and returns the texts that the user sends. */
async function renderChat(
  messages: Message[],
  reply = createMessage('How large is it?', {}),
): Promise<string[]> {
  const permission: Permission = { get: async () => 'granted', request: async () => 'granted' };
  const recorder = { start: jest.fn(), stop: jest.fn(), getLevel: jest.fn() };
  provideTestServices({
    documents: createDocuments(),
    microphone: { permission, useRecorder: () => recorder } as unknown as Microphone,
    photos: { cameraPermission: permission } as Photos,
    pendingFiles: createPendingFiles(),
  });
  await switchUser('token');

  const sentTexts: string[] = [];
  mockApi({
    'POST /conversations': () => ({}),
    'GET /conversations/chat-1/messages': () => ({ items: messages, nextCursor: null }),
    async 'POST /conversations/chat-1/messages'(request) {
      const { id, text } = await request.json();
      const userMessage = createMessage(id, { role: 'user', text });

      sentTexts.push(text);
      messages.unshift(reply, userMessage);
      return { userMessage, messages: [reply] };
    },
  });
  // This turns on fake timers, so the list's own timers fire only inside act().
  renderRouter('./app', { initialUrl: '/chat/chat-1' });

  await screen.findByText('Answers come from an AI and can be wrong.', {}, WAIT_OPTIONS);
  return sentTexts;
}

function createThread(messageCount: number): Message[] {
  return Array.from({ length: messageCount }, (_, index) =>
    createMessage(`message ${index}`, { role: index % 2 === 0 ? 'advisor' : 'user' }),
  );
}

test('typing does not re-render the thread', async () => {
  const renderThread = jest.spyOn(jest.requireActual('./Thread'), 'Thread');
  await renderChat(createThread(2));
  expect(renderThread).toHaveBeenCalled();
  renderThread.mockClear();
  fireEvent.changeText(screen.getByLabelText('Message'), 'a beetle');
  expect(screen.getByDisplayValue('a beetle')).toBeOnTheScreen();
  expect(renderThread).not.toHaveBeenCalled();
});

test('a thread of 500 messages mounts only the rows near its end', async () => {
  await renderChat(createThread(500));
  expect(await screen.findByText('message 0', {}, WAIT_OPTIONS)).toBeOnTheScreen();
  expect(screen.getAllByText(/^message \d+$/).length).toBeLessThan(40);
});

test('the reply to a first message is announced', async () => {
  await renderChat([]);
  fireEvent.changeText(screen.getByLabelText('Message'), 'a beetle');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await waitFor(
    () =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('How large is it?'),
    WAIT_OPTIONS,
  );
});

test('an identification is announced with the name of the pest', async () => {
  const identification = createResult();
  await renderChat([], createMessage('A clear match.', { kind: 'identification', identification }));
  fireEvent.changeText(screen.getByLabelText('Message'), 'a moth');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await waitFor(
    () =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        `${identification.pest.name}. A clear match.`,
      ),
    WAIT_OPTIONS,
  );
});

test('Retry on an advisor error sends the user’s text again', async () => {
  const sentTexts = await renderChat([
    createMessage('I can’t process that message.', { kind: 'error' }),
    createMessage('a beetle', { role: 'user' }),
  ]);
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }, WAIT_OPTIONS));
  await screen.findByText('How large is it?', {}, WAIT_OPTIONS);
  expect(sentTexts).toEqual(['a beetle']);
});
