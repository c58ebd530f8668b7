import type { Pest } from '@cranny/api-client';

import { filterPests, type PestFilter } from './search';

function createPest(fields: Partial<Pest>): Pest {
  const defaults: Partial<Pest> = {
    aliases: [],
    taxa: [],
    searchTerms: [],
    scientificName: '',
    tagline: '',
    signs: '',
    appearance: '',
    category: 'hygiene',
    protected: false,
  };
  return { ...defaults, ...fields } as Pest;
}

const PESTS = [
  createPest({ name: 'Silverfish', scientificName: 'Lepisma', searchTerms: ['bathroom'] }),
  createPest({ name: 'Bat bug', appearance: 'Like a bed bug, with longer hair.' }),
  createPest({ name: 'Bed bug', signs: 'Black spots on the mattress.' }),
  createPest({ name: 'Fruit fly', aliases: ['vinegar fly'], category: 'food' }),
  createPest({ name: 'Speckkäfer', category: 'food' }),
  createPest({ name: 'Hornet', category: 'protected', protected: true }),
  createPest({ name: 'Mole', category: 'garden', protected: true }),
  createPest({ name: 'Vole', category: 'garden' }),
];

function findNames(filter: Partial<PestFilter>): string[] {
  const matches = filterPests(PESTS, { query: '', category: null, order: 'common', ...filter });
  return matches.map(({ name }) => name);
}

test.each([
  ['the start of a name', 'silv', 'Silverfish'],
  ['a misspelt name', 'silverfsih', 'Silverfish'],
  ['a short name with swapped letters', 'mloe', 'Mole'],
  ['a plural', 'fruit flies', 'Fruit fly'],
  ['two words written as one', 'bedbug', 'Bed bug'],
  ['an alias', 'vinegar', 'Fruit fly'],
  ['a scientific name', 'lepisma', 'Silverfish'],
  ['a place among stop words', 'in the bathroom', 'Silverfish'],
  ['a sign', 'black spots', 'Bed bug'],
  ['an umlaut spelled out', 'speckkaefer', 'Speckkäfer'],
  ['an umlaut without its dots', 'speckkafer', 'Speckkäfer'],
  ['the end of a compound', 'Käfer', 'Speckkäfer'],
])('finds a pest by %s', (_description, query, expectedName) => {
  expect(findNames({ query })).toEqual([expectedName]);
});

test('ranks a match in the name above one in the description', () => {
  expect(findNames({ query: 'bed bug' })).toEqual(['Bed bug', 'Bat bug']);
});

test('does not treat a word that matches as a typo', () => {
  expect(findNames({ query: 'mole' })).toEqual(['Mole']);
});

test('finds nothing for an unrelated word', () => {
  expect(findNames({ query: 'giraffe' })).toEqual([]);
});

test.each(['', '  ', 'a'])('keeps every pest for the query "%s"', (query) => {
  expect(findNames({ query })).toHaveLength(PESTS.length);
});

test('includes protected species of other categories under Protected', () => {
  expect(findNames({ category: 'protected' })).toEqual(['Hornet', 'Mole']);
});

test('applies the category to search results', () => {
  expect(findNames({ query: 'silverfish', category: 'food' })).toEqual([]);
});

test('sorts by name on request', () => {
  const names = findNames({ category: 'hygiene', order: 'alphabetical' });
  expect(names).toEqual(['Bat bug', 'Bed bug', 'Silverfish']);
});
