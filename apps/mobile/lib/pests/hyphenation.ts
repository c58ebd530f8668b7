const SOFT_HYPHEN = '\u00ad';
const LONG_WORD_PATTERN = /[^\s-]{13,}/g;
const ANIMAL_PARTS =
  'ameise|biene|fischchen|fliege|käfer|larve|laus|milbe|motte|mücke|prozession|schabe|schläfer|schnecke|schwanz|spinne|termite|wanze|wespe|zecke';
const PRODUCT_PARTS =
  'barriere|bürste|dicht|falle|gitter|gläser|hülle|insekt|körbe|messgerät|netz|pinzette|reiniger|schutz|spirale|streifen|wolle';
const COMPOUND_PART_PATTERN = new RegExp(`(?!^)(?=${ANIMAL_PARTS}|${PRODUCT_PARTS})`, 'g');

/** Lets a long German name break between its parts. iOS would break it at any letter. */
export function hyphenateName(name: string): string {
  return name.replace(LONG_WORD_PATTERN, (word) =>
    word.replace(COMPOUND_PART_PATTERN, SOFT_HYPHEN),
  );
}
