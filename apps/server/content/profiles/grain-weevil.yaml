prior: { europe: 11, north_america: 12 }
names:
  en: [rice weevil, weevil]
caption: { en: "Dark, with a long snout", de: "Dunkel, mit langem Rüssel" }
typical_traits: [beetle, snout, whole-grain, grain, pantry, kitchen, dark, brown, black]
possible_traits: [red-brown, slender, slow, holes, pinholes, nuts, pet-food, hard-shell, flour,
  spotted, ceiling, cellar, bathroom, bedroom, carpet, living-room, skirting, window]
hole_size_mm: [1, 2]
