prior: { europe: 7, north_america: 9 }
caption: { en: "Shiny red-brown, straight sides", de: "Glänzend rotbraun, gerade Seiten" }
typical_traits: [beetle, red-brown, flour, grain, pantry, kitchen, slender]
possible_traits: [brown, shiny, flat, red, musty-smell, whole-grain, oval, pet-food, tan, larva,
  bathroom, skirting, appliance]
