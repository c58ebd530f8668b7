name: { en: Harvestman, de: Weberknecht }
taxa: [Opiliones, Phalangium, Leiobunum]
advice:
  en: It has no venom and does no harm.
  de: Er hat kein Gift und richtet keinen Schaden an.
profile:
  prior: { europe: 1.5, north_america: 2 }
  names:
    en: [harvestman, harvestmen]
    de: [Weberknecht]
  typical_traits: [spider, long-legs, round, facade, garden]
  possible_traits: [brown, clustered, cellar, eight-legs]
  body_size_mm: [4, 60]
  examples:
    en:
      - one little round body on eight very long legs, no web, walking on the outside wall
    de:
      - ein einziger runder Körper auf acht langen Beinen, ohne Netz an der Hauswand
