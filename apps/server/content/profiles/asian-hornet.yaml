prior: { europe: 8, north_america: 0.2 }
peak_months: [5, 6, 7, 8, 9, 10, 11]
caption: { en: "Dark, with yellow feet", de: "Dunkel, mit gelben Füßen" }
typical_traits: [hornet, yellow-feet, black, dark, flying, winged, paper-nest, nest, shrub]
possible_traits: [wasp, large, orange, hovering, garden, eaves, shed, sting, buzzing, yellow, fruit,
  bee, balcony]
