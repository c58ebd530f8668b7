import type { Category, Pest } from '@cranny/api-client';
import MiniSearch from 'minisearch';

import { listSuffixes, normalizeTerm } from './searchTerms';

export const CATEGORIES: Category[] = ['textile', 'food', 'wood', 'hygiene', 'garden', 'protected'];

export type PestOrder = 'common' | 'alphabetical';
export type PestFilter = { query: string; category: Category | null; order: PestOrder };

const FIELD_BOOSTS = {
  name: 12,
  aliases: 5,
  joinedNames: 2,
  compounds: 4,
  scientificNames: 5,
  searchTerms: 3,
  description: 0.5,
};

type SearchDocument = Record<keyof typeof FIELD_BOOSTS, string> & { id: number };

const indexesByCatalogue = new WeakMap<Pest[], MiniSearch<SearchDocument>>();

function createDocument(pest: Pest, index: number): SearchDocument {
  const names = [pest.name, ...pest.aliases];
  return {
    id: index,
    name: pest.name,
    aliases: pest.aliases.join(' '),
    // People write "bedbug" for "bed bug".
    joinedNames: names.map((name) => name.replace(/[ -]/g, '')).join(' '),
    compounds: names.join(' '),
    scientificNames: [pest.scientificName, ...pest.taxa].join(' '),
    searchTerms: pest.searchTerms.join(' '),
    description: `${pest.tagline} ${pest.signs} ${pest.appearance}`,
  };
}

function buildIndex(pests: Pest[]): MiniSearch<SearchDocument> {
  const index = new MiniSearch<SearchDocument>({
    fields: Object.keys(FIELD_BOOSTS),
    processTerm(word, field) {
      const term = normalizeTerm(word);
      return term && field === 'compounds' ? listSuffixes(term) : term;
    },
    searchOptions: { boost: FIELD_BOOSTS, combineWith: 'AND', prefix: true },
  });
  index.addAll(pests.map(createDocument));
  return index;
}

/** Builds the index once for each catalogue. Call it while idle, so that no keystroke waits. */
export function ensureSearchIndex(pests: Pest[]): MiniSearch<SearchDocument> {
  const index = indexesByCatalogue.get(pests) ?? buildIndex(pests);
  indexesByCatalogue.set(pests, index);
  return index;
}

function getMaxEditDistance(term: string): number {
  if (term.length >= 6) return 2;
  return term.length >= 4 ? 1 : 0;
}

/** Best match first. Typos are considered only when the query as typed matches nothing. */
function searchPests(pests: Pest[], query: string): Pest[] {
  const index = ensureSearchIndex(pests);
  const exactResults = index.search(query);
  const results =
    exactResults.length > 0 ? exactResults : index.search(query, { fuzzy: getMaxEditDistance });
  return results.flatMap(({ id }) => pests[id] ?? []);
}

/** A stop word such as "a" is also how a name starts, so it must not empty the list. */
export function hasSearchTerms(query: string): boolean {
  return query.split(/\s+/).some(normalizeTerm);
}

function isInCategory(pest: Pest, category: Category | null): boolean {
  if (category === null || pest.category === category) return true;
  return category === 'protected' && pest.protected;
}

/** `pests` is in the server's order, which has the most common first. */
export function filterPests(pests: Pest[], { query, category, order }: PestFilter): Pest[] {
  const isSearching = hasSearchTerms(query);
  const matches = (isSearching ? searchPests(pests, query) : pests).filter((pest) =>
    isInCategory(pest, category),
  );
  if (isSearching || order === 'common') return matches;
  const collator = new Intl.Collator();
  return matches.sort((first, second) => collator.compare(first.name, second.name));
}
