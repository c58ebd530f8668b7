prior: { europe: 9, north_america: 14 }
caption: { en: "Slim, golden brown, one tail brush", de: "Schlank, goldbraun, ein Haarschweif" }
typical_traits: [larva, tail-tuft, tapered, tan, brown, gold, slender, skirting, carpet, shed-skins]
possible_traits: [furry, striped, wool, wardrobe, fabric-damage, holes, red-brown, shiny, bed,
  bedroom, kitchen, pantry, slow, living-room, armoured, bathroom, orange, pet-food, tail-bristles,
  pet, ceiling, appliance, dark, hard-shell]
body_size_mm: [3, 12]
