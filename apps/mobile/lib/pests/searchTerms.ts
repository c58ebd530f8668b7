const MIN_SUFFIX_LENGTH = 4;

const STOP_WORDS = new Set(
  [
    'a an and at by from in my near of on or the under with',
    'am an auf aus bei das dem den der die ein eine einem einer im in mein meine meinem meiner',
    'mit oder und unter vom von',
  ].flatMap((words) => words.split(' ')),
);

/** Gives "Käfer", "Kaefer" and "Kafer" one spelling. */
function foldSpelling(word: string): string {
  return word
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1');
}

/** Removes the common English and German plural endings. */
function stemWord(word: string): string {
  return word.replace(/ies$/, 'y').replace(/^(.{3,}?)(?:es|en|s|n|e)$/, '$1');
}

/** The form in which a word is indexed and searched for, or null for a stop word. */
export function normalizeTerm(word: string): string | null {
  return STOP_WORDS.has(word.toLowerCase()) ? null : stemWord(foldSpelling(word));
}

/** The endings of a compound, so that "Motte" finds "Kleidermotte". */
export function listSuffixes(term: string): string[] {
  const suffixCount = Math.max(term.length - MIN_SUFFIX_LENGTH, 0);
  return Array.from({ length: suffixCount }, (_, index) => term.slice(index + 1));
}
