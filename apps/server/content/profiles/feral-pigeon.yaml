prior: { europe: 7, north_america: 3 }
names:
  en: [pigeon]
  de: [Taube, Tauben]
caption: { en: Nests on balconies and ledges, de: Brütet auf Balkonen und Simsen }
typical_traits: [bird, birds-nearby, balcony, nest, droppings, grey]
possible_traits: [attic, eaves, flying, window, facade, white, eggs, noise, scratching]
