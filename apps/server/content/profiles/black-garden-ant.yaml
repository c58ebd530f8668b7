prior: { europe: 48, north_america: 10 }
peak_months: [3, 4, 5, 6, 7, 8, 9]
names:
  en: [sugar ant, little black ant, garden ant]
  de: [Gartenameise, Wegameise]
caption: { en: "Evenly dark, 3–5 mm", de: "Einfarbig dunkel, 3–5 mm" }
typical_traits: [ant, black, dark, trail, kitchen, sweets, garden, balcony, paving, sand-cones,
  many]
possible_traits: [brown, pantry, window, lawn, nest, living-room, skirting, bathroom, ground,
  narrow-waist, houseplant, pet-food, spring, summer, potting-soil]
