import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { createPersistedStore } from '@/lib/storage/persistedStore';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Settings = {
  language: Language;
  /** ISO 3166-1 alpha-2. */
  country: string;
};

const DEFAULT_COUNTRY = 'DE';

/** Holds only what the user chose; the phone's locale supplies the rest. */
const useSettingsStore = createPersistedStore<Partial<Settings>>({
  name: 'settings',
  scope: 'device',
  version: 1,
  initialState: {},
});

function getDeviceSettings(): Settings {
  const locales = getLocales();
  const language = locales
    .map(({ languageCode }) => LANGUAGES.find((candidate) => candidate === languageCode))
    .find((candidate) => candidate !== undefined);
  // A region can also be a numeric area code, such as 419 for Latin America.
  const country = locales[0].regionCode?.match(/^[A-Z]{2}$/)?.[0];
  return { language: language ?? 'en', country: country ?? DEFAULT_COUNTRY };
}

const useDeviceSettingsStore = create(getDeviceSettings);

/** Android keeps the app running when the user changes the phone's or the app's language. */
export function refreshDeviceSettings(): void {
  const settings = getDeviceSettings();
  if (!shallow(settings, useDeviceSettingsStore.getState())) {
    useDeviceSettingsStore.setState(settings);
  }
}

export function getSettings(): Settings {
  return { ...useDeviceSettingsStore.getState(), ...useSettingsStore.getState() };
}

export function useSettings(): Settings {
  return { ...useDeviceSettingsStore(), ...useSettingsStore() };
}

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}

export function subscribeToSettings(listener: (settings: Settings) => void): void {
  const notifyListener = () => listener(getSettings());
  useDeviceSettingsStore.subscribe(notifyListener);
  useSettingsStore.subscribe(notifyListener);
}
