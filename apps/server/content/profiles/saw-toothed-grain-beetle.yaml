prior: { europe: 7, north_america: 9 }
caption: { en: "Flat, narrow, with toothed sides", de: "Flach, schmal, seitlich gezähnt" }
typical_traits: [beetle, flat, slender, saw-edges, brown, grain, flour, pantry, kitchen]
possible_traits: [dark, fast, red-brown, nuts, whole-grain, pet-food, many, sweets, bathroom,
  living-room]
