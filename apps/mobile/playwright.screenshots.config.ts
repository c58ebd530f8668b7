import { defineConfig } from '@playwright/test';

import { getVariants, LANGUAGES, type Language } from './e2e/screenshots/variants';
import baseConfig from './playwright.config';

const languages = LANGUAGES.filter((language) => getVariants(language).length > 0);

export default defineConfig<object, { language: Language }>({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  fullyParallel: true,
  workers: 2,
  projects: [
    ...languages.map((language) => ({
      name: language,
      testMatch: 'scenes.capture.ts',
      use: { language },
      teardown: 'contact-sheets',
    })),
    { name: 'contact-sheets', testMatch: 'contactSheets.capture.ts' },
  ],
});
