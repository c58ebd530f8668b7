prior: { europe: 62, north_america: 24 }
peak_months: [5, 6, 7, 8, 9, 10]
names:
  en: [yellowjacket, yellow jacket]
  de: [Erdwespe]
caption: { en: "Smooth, bright yellow and black", de: "Glatt, leuchtend gelb-schwarz" }
typical_traits: [wasp, yellow-and-black, yellow, striped, winged, flying, nest, wall-cavity, ground,
  attic, balcony, comes-to-food, sting, garden, buzzing]
possible_traits: [bee, black, paper-nest, eaves, shed, window, narrow-waist, sweets, fruit, meat,
  lawn, facade, swarming, daytime, many, rubbish, scratching, shrub, holes, summer, autumn, hornet,
  cellar, compost, slow, ceiling, bedroom, shiny, noise]
