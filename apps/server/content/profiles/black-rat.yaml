prior: { europe: 1.5, north_america: 8 }
names:
  en: [roof rat]
caption: { en: "Large ears, very long bare tail", de: "Große Ohren, sehr langer nackter Schwanz" }
typical_traits: [rat, attic, bare-tail, large-droppings, droppings, night, scratching, noise]
possible_traits: [black, dark, big-eyes, gnawing, fruit, shrub, grease-marks, insulation, slender,
  grey, wall-cavity, thumping, mouse, fast, ceiling]
dropping_size_mm: [9, 14]
