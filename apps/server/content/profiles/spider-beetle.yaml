prior: { europe: 6, north_america: 7 }
names:
  de: [Kugelkäfer, Messingkäfer]
caption: { en: "Globular, with long legs", de: "Kugelig, mit langen Beinen" }
typical_traits: [beetle, round, red-brown, shiny, long-legs, old-building]
possible_traits: [spider, gold, brown, long-antennae, slow, pantry, bathroom, skirting, bed, night,
  furry, translucent, red, dark, ceiling, attic, kitchen, tick, wardrobe, black, tan, humped, mite,
  bedroom, apartment-block, single]
