import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { switchUser } from '@/lib/session/session';
import { provideTestServices } from '@/tests/services';

import { openConnection } from './connection';
import { useLiveUpdates } from './useLiveUpdates';

jest.mock('./connection');

const connectedTokens = new Set<string>();

beforeEach(async () => {
  provideTestServices();
  focusManager.setFocused(true);
  jest.mocked(openConnection).mockImplementation((token) => {
    connectedTokens.add(token);
    return () => connectedTokens.delete(token);
  });
  await switchUser('first-token');
  renderHook(useLiveUpdates);
});

test('the connection closes in the background and reopens in the foreground', () => {
  act(() => focusManager.setFocused(false));
  expect([...connectedTokens]).toEqual([]);
  act(() => focusManager.setFocused(true));
  expect([...connectedTokens]).toEqual(['first-token']);
});

test('the connection follows the user', async () => {
  await act(() => switchUser('second-token'));
  expect([...connectedTokens]).toEqual(['second-token']);
});
