prior: { europe: 0.1, north_america: 8 }
caption: { en: "Glossy black, red hourglass", de: "Glänzend schwarz, rote Sanduhr" }
typical_traits: [spider, black, shiny, hourglass, round, spider-web, eight-legs]
possible_traits: [red, red-and-black, cellar, shed, firewood, plump, garden, balcony, spotted,
  under-objects, orange, white, striped, bites]
body_size_mm: [6, 35]
is_costly_to_miss: true
