prior: { europe: 19, north_america: 18 }
caption: { en: "Red-brown oval, head hidden", de: "Rotbraun und oval, Kopf verdeckt" }
typical_traits: [beetle, red-brown, brown, oval, pantry, kitchen, grain, spices, pet-food, pinholes,
  window]
possible_traits: [round, tan, flying, winged, holes, flour, whole-grain, nuts, humped, hard-shell,
  seeks-light, paper, living-room, slow, bedroom, larva, c-shaped, gnawing, furry, bathroom, bed,
  ceiling, night, red, skirting, drain, wardrobe, carpet]
hole_size_mm: [1, 2]
