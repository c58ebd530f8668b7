prior: { europe: 3, north_america: 2 }
caption: { en: "Long, dark and slow", de: "Länglich, dunkel und langsam" }
typical_traits: [beetle, black, dark, slender, slow, flour]
possible_traits: [brown, grain, pantry, kitchen, attic, birds-nearby, cellar, pet-food, shiny,
  night, hard-shell, seeks-light]
