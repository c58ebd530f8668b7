import { getLocales } from 'expo-localization';

import {
  getSettings,
  refreshDeviceSettings,
  subscribeToSettings,
  updateSettings,
} from './settings';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en', regionCode: 'GB' }]),
}));

function changeDeviceLocale(languageCode: string, regionCode: string) {
  jest.mocked(getLocales).mockReturnValue([{ languageCode, regionCode }] as never);
  refreshDeviceSettings();
}

beforeEach(() => changeDeviceLocale('en', 'GB'));

test('a changed phone language applies without a restart', () => {
  const listener = jest.fn();
  subscribeToSettings(listener);
  changeDeviceLocale('de', 'AT');
  expect(listener.mock.calls).toEqual([[{ language: 'de', country: 'AT' }]]);
});

test('an unchanged locale notifies no listener', () => {
  const listener = jest.fn();
  subscribeToSettings(listener);
  refreshDeviceSettings();
  expect(listener).not.toHaveBeenCalled();
});

test('the user’s choice overrides the phone’s language', () => {
  updateSettings({ language: 'en' });
  changeDeviceLocale('de', 'AT');
  expect(getSettings().language).toBe('en');
});
