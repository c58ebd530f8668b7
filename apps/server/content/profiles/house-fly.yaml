prior: { europe: 9, north_america: 9 }
peak_months: [5, 6, 7, 8, 9, 10]
caption: { en: "Grey, with four dark stripes", de: Grau mit vier dunklen Streifen }
typical_traits: [fly, flying, winged, grey, black, kitchen, rubbish]
possible_traits: [buzzing, striped, window, fast, living-room, meat, red-eyes, comes-to-food,
  daytime, fruit, ceiling, summer, dark]
