import { getName, getNames, registerLocale } from 'i18n-iso-countries';
import germanNames from 'i18n-iso-countries/langs/de.json';
import englishNames from 'i18n-iso-countries/langs/en.json';

import type { Language, Settings } from '@/lib/settings';

// Hermes has no Intl.DisplayNames.
registerLocale(englishNames);
registerLocale(germanNames);

type Country = { code: string; name: string };

export function getCountryName(code: string, language: Language): string {
  return getName(code, language) ?? code;
}

function normalizeName(name: string): string {
  return name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().trim();
}

/** The countries with a name or alias that contains `searchText`: the user's own, then by name. */
export function searchCountries(searchText: string, { language, country }: Settings): Country[] {
  const term = normalizeName(searchText);
  const collator = new Intl.Collator(language);
  return Object.entries(getNames(language, { select: 'all' }))
    .filter(([, names]) => names.some((name) => normalizeName(name).includes(term)))
    .map(([code]) => ({ code, name: getCountryName(code, language) }))
    .sort(
      (a, b) =>
        Number(b.code === country) - Number(a.code === country) || collator.compare(a.name, b.name),
    );
}
