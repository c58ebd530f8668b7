prior: { europe: 3, north_america: 5 }
caption: { en: "Glossy brown, with pale marks", de: "Glänzend braun, mit heller Zeichnung" }
typical_traits: [spider, round, shiny, dark, brown, spider-web, eight-legs]
possible_traits: [black, plump, cellar, shed, window, mottled, white, red-brown, blue, bites,
  ceiling, bathroom, garden, tan, spotted]
body_size_mm: [4, 22]
