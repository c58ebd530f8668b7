const MIN_SUFFIX_LENGTH = 4;

const STOP_WORDS = new Set(
  [
    'a an and at by from in my near of on or the under with',
    'am an auf aus bei das dem den der die ein eine einem einer im in mein meine meinem meiner',
    'mit oder und unter vom von',
  ].flatMap((words) => words.split(' ')),
);

/** Lower-case words without diacritics and without stop words. */
export function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .split(/[^a-z0-9]+/)
    .filter((word) => word !== '' && !STOP_WORDS.has(word));
}

/** Spells "kaefer" as "kafer", which is what `splitWords` makes of "Käfer". */
export function foldUmlauts(word: string): string {
  return word.replace(/([aou])e/g, '$1');
}

/** Removes the common English and German plural endings. */
export function stemWord(word: string): string {
  return foldUmlauts(word)
    .replace(/ies$/, 'y')
    .replace(/^(.{3,}?)[ens]+$/, '$1');
}

/** The endings of a compound, so that "Motte" finds "Kleidermotte". */
export function listSuffixes(word: string): string[] {
  const suffixCount = Math.max(word.length - MIN_SUFFIX_LENGTH, 0);
  return Array.from({ length: suffixCount }, (_, index) => word.slice(index + 1));
}

/** `word` with each pair of adjacent letters swapped, a typo that edit distance counts twice. */
export function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => `${word.slice(0, index)}${word[index + 1]}${word[index]}${word.slice(index + 2)}`,
  );
}
