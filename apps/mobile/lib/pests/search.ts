import type { Category, Pest } from '@cranny/api-client';
import MiniSearch, { type Query } from 'minisearch';

import { foldUmlauts, listSuffixes, listTranspositions, splitWords, stemWord } from './searchTerms';

export const CATEGORIES: Category[] = ['textile', 'food', 'wood', 'hygiene', 'garden', 'protected'];

export type PestOrder = 'common' | 'alphabetical';
export type PestFilter = { query: string; category: Category | null; order: PestOrder };

const MIN_TYPO_WORD_LENGTH = 4;
const MAX_EDITS_PER_LETTER = 0.25;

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
    compounds: splitWords(names.join(' ')).flatMap(listSuffixes).join(' '),
    scientificNames: [pest.scientificName, ...pest.taxa].join(' '),
    searchTerms: pest.searchTerms.join(' '),
    description: `${pest.tagline} ${pest.signs} ${pest.appearance}`,
  };
}

function buildIndex(pests: Pest[]): MiniSearch<SearchDocument> {
  const index = new MiniSearch<SearchDocument>({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: splitWords,
    processTerm: stemWord,
    searchOptions: {
      boost: FIELD_BOOSTS,
      // The most common pest scores twice as high as the rarest.
      boostDocument: (id: number) => 2 - id / pests.length,
    },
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

/** Matches any form of `word`, and longer words that start with it as typed. */
function buildExactQuery(word: string): Query {
  return { queries: [word, { queries: [word], prefix: true, processTerm: foldUmlauts }] };
}

function buildTypoQuery(word: string): Query {
  if (word.length < MIN_TYPO_WORD_LENGTH) return buildExactQuery(word);
  const fuzzyQuery = {
    queries: [word],
    processTerm: foldUmlauts,
    fuzzy: MAX_EDITS_PER_LETTER,
    maxFuzzy: 2,
  };
  return { queries: [buildExactQuery(word), fuzzyQuery, ...listTranspositions(word)] };
}

/** Best match first. Typos are considered only when the query as typed matches nothing. */
function searchPests(pests: Pest[], query: string): Pest[] {
  const index = ensureSearchIndex(pests);
  const searchAllWords = (buildQuery: (word: string) => Query) =>
    index.search({
      combineWith: 'AND',
      queries: splitWords(query).map((word) => ({
        combineWith: 'OR',
        queries: [buildQuery(word)],
      })),
    });
  const exactResults = searchAllWords(buildExactQuery);
  const results = exactResults.length > 0 ? exactResults : searchAllWords(buildTypoQuery);
  return results.flatMap(({ id }) => pests[id] ?? []);
}

/** A stop word such as "a" is also how a name starts, so it must not empty the list. */
export function hasSearchTerms(query: string): boolean {
  return splitWords(query).length > 0;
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
