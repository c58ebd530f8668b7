prior: { europe: 0.1, north_america: 7 }
names:
  en: [recluse, fiddleback]
caption: { en: "Plain brown, with a violin mark", de: "Einfarbig braun, mit Geigenzeichnung" }
typical_traits: [spider, violin, brown, tan, eight-legs]
possible_traits: [long-legs, wardrobe, cellar, paper, attic, night, bites, bed, bathroom, slender,
  dark]
body_size_mm: [6, 28]
is_costly_to_miss: true
