import { openAuthSessionAsync } from 'expo-web-browser';

import appConfig from '@/app.json';

import { authSession } from './authSession';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test('the payment page opens in an ephemeral session that ends at the app’s scheme', async () => {
  await authSession.open('https://pay.test/1', 'order/1');
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://pay.test/1',
    `${appConfig.expo.scheme}://order/1`,
    { preferEphemeralSession: true },
  );
});
