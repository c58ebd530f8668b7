import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckRow, ListRow, RadioGroup, Sheet } from '@/components/ui';
import { LANGUAGES, updateSettings, useSettings, type Language } from '@/lib/settings';

// Each language has its own name, so that a user can find it from any other.
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', de: 'Deutsch' };

export function LanguageRow() {
  const { t } = useTranslation('account');
  const settings = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectLanguage(language: Language) {
    updateSettings({ language });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('language')}
        subtitle={LANGUAGE_NAMES[settings.language]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('language')} onClose={() => setIsSheetOpen(false)}>
          <RadioGroup label={t('language')}>
            {LANGUAGES.map((language) => (
              <CheckRow
                key={language}
                kind="option"
                title={LANGUAGE_NAMES[language]}
                isChecked={language === settings.language}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </RadioGroup>
        </Sheet>
      )}
    </>
  );
}
