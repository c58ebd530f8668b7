import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { conversationKeys } from '@/lib/conversations/cache';
import { queryClient } from '@/lib/query/client';
import type { Microphone, Notifications, Permission, Photos } from '@/lib/services/types';
import { mockApi } from '@/tests/api';
import { createDocuments } from '@/tests/documents';
import { createPendingFiles } from '@/tests/pendingFiles';
import { provideTestServices } from '@/tests/services';
import { createOrder } from '@/tests/shop';

// The router's test helper mocks Reanimated incompletely; screens must load after this line.
jest.dontMock('react-native-reanimated');
jest.mock('@/lib/live/connection', () => ({ openConnection: () => () => {} }));

const WAIT_OPTIONS = { timeout: 20_000 };
const EMPTY_PAGE = { items: [], nextCursor: null };
const ORDER = createOrder({ id: '3f2b8c1e-5d4a-4e6f-9a7b-1c2d3e4f5a6b' });
const ORDER_PATH = `/order/${ORDER.id}`;

type Launch = { url?: string; notificationPath?: string };

/** Starts the whole app, with its background tasks, from a link or a tapped notification. */
function launchApp({ url = '/', notificationPath }: Launch = {}) {
  const permission: Permission = { get: async () => 'granted', request: async () => 'granted' };
  const recorder = { start: jest.fn(), stop: jest.fn(), getLevel: jest.fn() };
  const notifications: Partial<Notifications> = {
    permission,
    listScheduledIds: async () => [],
    subscribeToTaps(listener) {
      if (notificationPath) listener(notificationPath);
      return () => {};
    },
  };
  provideTestServices({
    documents: createDocuments(),
    microphone: { permission, useRecorder: () => recorder } as unknown as Microphone,
    notifications: notifications as Notifications,
    pendingFiles: createPendingFiles(),
    photos: { cameraPermission: permission } as Photos,
  });
  mockApi({
    'GET /articles': () => EMPTY_PAGE,
    'GET /conversations': () => EMPTY_PAGE,
    'GET /identifications': () => EMPTY_PAGE,
    'GET /orders': () => EMPTY_PAGE,
    'GET /pests': () => EMPTY_PAGE,
    'GET /products': () => EMPTY_PAGE,
    [`GET /orders/${ORDER.id}`]: () => ORDER,
  });
  const router = renderRouter('./app', { initialUrl: url });
  jest.useRealTimers();
  return router;
}

function findText(text: string | RegExp) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

function findButton(name: string) {
  return screen.findByRole('button', { name }, WAIT_OPTIONS);
}

beforeAll(() => notifyManager.setNotifyFunction((notify) => act(notify)));
beforeEach(() => queryClient.clear());

test('the tab bar leads from Home to History', async () => {
  launchApp();
  fireEvent.press(await findText('History'));
  expect(await findText('No conversations yet')).toBeOnTheScreen();
});

test('a cold start from a notification opens its order above Home', async () => {
  const router = launchApp({ notificationPath: ORDER_PATH });
  await findText(new RegExp(ORDER.number));
  expect(router.getPathname()).toBe(ORDER_PATH);
  fireEvent.press(await findButton('Back'));
  expect(router.getPathname()).toBe('/');
});

test('a link from outside the app cannot start the microphone', async () => {
  const router = launchApp({ url: '/chat/chat-1?input=voice' });
  await screen.findByLabelText('Message', {}, WAIT_OPTIONS);
  expect(router.getPathnameWithParams()).toBe('/chat/chat-1');
});

test('an unknown link leads to Home', async () => {
  const router = launchApp({ url: '/unknown' });
  fireEvent.press(await findButton('Go to Home'));
  expect(router.getPathname()).toBe('/');
});

test('Retry recovers from a cached response that crashes Home', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  queryClient.setQueryData(conversationKeys.list, { pages: [{ items: [null] }], pageParams: [] });
  launchApp();
  await findText('Something went wrong');
  fireEvent.press(await findButton('Retry'));
  expect(await findButton('Take a photo')).toBeOnTheScreen();
});
