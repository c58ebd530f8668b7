import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { getSettings, subscribeToSettings } from '@/lib/settings';

import * as german from './de';
import * as english from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { ...english }, de: { ...german } satisfies typeof english },
  lng: getSettings().language,
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React renders interpolated values as text, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
});

subscribeToSettings(({ language }) => void i18n.changeLanguage(language));
