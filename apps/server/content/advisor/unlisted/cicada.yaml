name: { en: Cicada or lanternfly, de: Zikade }
taxa: [Cicadidae, Magicicada, Lycorma]
advice: { en: It does no harm to people or homes., de: Sie schadet weder Menschen noch Häusern. }
profile:
  prior: { europe: 0.5, north_america: 5 }
  names:
    en: [cicada, lanternfly, leafhopper]
    de: [Zikade]
  typical_traits: [winged, large, shrub, chirping]
  possible_traits: [shed-skins, spotted, red, red-eyes, jumping, buzzing, grey, summer, garden,
    noise]
  body_size_mm: [20, 45]
  examples:
    en:
      - empty brown shells clinging to the tree trunks and a deafening drone all afternoon
      - gray spotted wings with bright red underneath, hopping on the tree
    de:
      - leere Hüllen am Baumstamm und lautes Sirren in den Bäumen
