prior: { europe: 2, north_america: 6 }
caption: { en: "Black, or covered in dust", de: Schwarz oder mit Staub getarnt }
typical_traits: [true-bug, dust-covered]
possible_traits: [black, dark, snout, grey, attic, bites, seeks-light, slender, winged, skirting,
  cellar, single, old-building, bathroom, brown, shiny, flying, bed, bedroom]
body_size_mm: [5, 20]
