prior: { europe: 5, north_america: 14 }
peak_months: [4, 5, 6, 7, 8, 9]
caption: { en: "Dark brown, sand between paving", de: "Dunkelbraun, Sand zwischen Platten" }
typical_traits: [ant, paving, sand-cones, brown, dark]
possible_traits: [black, slow, trail, kitchen, cellar, balcony, garden, sweets, meat, many,
  pet-food, skirting, clustered, lawn, nest, bathroom, winter]
