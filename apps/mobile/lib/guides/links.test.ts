import { router } from 'expo-router';

import { provideTestServices } from '@/tests/services';

import { openLink } from './links';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));

const systemApps = {
  openSettings: jest.fn(),
  dialNumber: jest.fn(),
  openWebPage: jest.fn(),
  shareText: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  provideTestServices({ systemApps });
});

test('opens a web page in the system browser', async () => {
  await openLink('https://example.org/ticks');
  expect(systemApps.openWebPage).toHaveBeenCalledWith('https://example.org/ticks');
});

test('dials a phone number', async () => {
  await openLink('tel:112');
  expect(systemApps.dialNumber).toHaveBeenCalledWith('112');
});

test.each(['file:///notes.txt', '//example.org'])('ignores the link %s', async (href) => {
  await openLink(href);
  expect(router.push).not.toHaveBeenCalled();
  expect(systemApps.openWebPage).not.toHaveBeenCalled();
});
