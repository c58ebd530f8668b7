name: { en: Click beetle, de: Schnellkäfer }
taxa: [Elateridae]
advice:
  en: It is a stray from outdoors and does no harm inside.
  de: Er hat sich von draußen verirrt und schadet im Haus nicht.
profile:
  prior: { europe: 1, north_america: 4 }
  names:
    en: [click beetle, wireworm]
    de: [Schnellkäfer, Drahtwurm]
  typical_traits: [beetle, slender, jumping, brown, seeks-light]
  possible_traits: [dark, black, hard-shell, single, night, window]
  body_size_mm: [7, 25]
  examples:
    en:
      - long narrow beetle plays dead and then flips into the air with a snap when on its back
    de:
      - schmaler Käfer schnellt mit einem Klick hoch, wenn er auf dem Rücken liegt
