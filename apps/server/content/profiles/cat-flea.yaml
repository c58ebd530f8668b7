prior: { europe: 17, north_america: 19 }
peak_months: [5, 6, 7, 8, 9, 10]
names:
  en: [flea]
  de: [Floh, Flöhe]
caption: { en: "Dark, narrow, jumps", de: "Dunkel, schmal, springt" }
typical_traits: [flea, jumping, dark, black, brown, pet, bites, ankle-bites, pet-scratching,
  pepper-specks, itching, carpet, pet-bedding]
possible_traits: [red-brown, hard-shell, flat, shiny, bed, living-room, skin, blood, fast, wool,
  eggs, cellar, slender, bedroom, bathroom]
