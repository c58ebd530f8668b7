const SOFT_HYPHEN = '\u00ad';
const LONG_WORD_PATTERN = /[^\s-]{13,}/g;
const COMPOUND_PART_PATTERN =
  /(?!^)(?=ameise|biene|fischchen|fliege|käfer|larve|laus|milbe|motte|mücke|prozession|schabe|schläfer|schnecke|schwanz|spinne|termite|wanze|wespe|zecke)/g;

/** Lets a long German name break between its parts. iOS would break it at any letter. */
export function hyphenateName(name: string): string {
  return name.replace(LONG_WORD_PATTERN, (word) =>
    word.replace(COMPOUND_PART_PATTERN, SOFT_HYPHEN),
  );
}
