prior: { europe: 30, north_america: 28 }
caption: { en: "Grey-brown all over, small", de: "Ganz graubraun, klein" }
typical_traits: [mouse, grey, brown, droppings, small-droppings, gnawing, scratching, kitchen,
  pantry, night, wall-cavity, musty-smell, fast, rice-shaped, cellar, attic, noise]
possible_traits: [bare-tail, appliance, grain, pet-food, holes, insulation, nest, shed, living-room,
  skirting, furry, big-eyes, nuts, paper, car, grease-marks, sweets, wardrobe, pet, fruit, dark,
  black]
hole_size_mm: [6, 25]
dropping_size_mm: [3, 7]
