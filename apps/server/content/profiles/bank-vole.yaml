prior: { europe: 2, north_america: 1 }
caption: { en: "Red-brown, with a short tail", de: "Rotbraun, mit kurzem Schwanz" }
typical_traits: [mouse, red-brown, short-tail, woods, shed]
possible_traits: [garden, small-droppings, droppings, firewood, cellar, brown, daytime, gnawing,
  plump, round, pet]
dropping_size_mm: [3, 6]
