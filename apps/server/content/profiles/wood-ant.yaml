prior: { europe: 2, north_america: 2 }
peak_months: [4, 5, 6, 7, 8, 9]
caption: { en: "Red and black, mound of needles", de: "Rot-schwarz, Hügel aus Nadeln" }
typical_traits: [ant, needle-mound, red-and-black, woods, conifer]
possible_traits: [large, red, red-brown, garden, trail, soil-heaps, nest, bites, black]
