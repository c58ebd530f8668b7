prior: { europe: 17, north_america: 13 }
peak_months: [5, 6, 7, 8, 9, 10]
names:
  en: [hornet]
  de: [Hornisse, Hornissennest]
caption: { en: "Very large, red-brown and yellow", de: "Sehr groß, rotbraun und gelb" }
typical_traits: [hornet, large, red-brown, yellow, flying, winged, buzzing, seeks-light, nest,
  night, paper-nest, wall-cavity]
possible_traits: [wasp, bee, yellow-and-black, brown, orange, striped, attic, shed, shrub, garden,
  balcony, fruit, sting, eaves, red, woods, window, hollow-wood, tan, spring, black]
