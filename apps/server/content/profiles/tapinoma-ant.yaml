prior: { europe: 2, north_america: 6 }
peak_months: [3, 4, 5, 6, 7, 8, 9, 10]
caption: { en: "Black, mixed sizes, smells rancid", de: "Schwarz, verschieden groß, riecht ranzig" }
typical_traits: [ant, black, smells-crushed, trail, many]
possible_traits: [paving, garden, sand-cones, kitchen, dark, facade, sweets, fast, bathroom, damp,
  spring, brown]
