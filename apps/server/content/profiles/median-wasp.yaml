prior: { europe: 1.5, north_america: 2 }
peak_months: [5, 6, 7, 8, 9]
caption:
  en: Dark, lemon-shaped nest in a hedge
  de: Dunkel, zitronenförmiges Nest in der Hecke
typical_traits: [wasp, paper-nest, shrub, nest, flying, winged]
possible_traits: [dark, black, yellow-and-black, large, hornet, garden, eaves, sting, grey]
