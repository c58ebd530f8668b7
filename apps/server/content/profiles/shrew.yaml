prior: { europe: 3, north_america: 3 }
caption: { en: "Long pointed snout, tiny eyes", de: "Lange spitze Schnauze, winzige Augen" }
typical_traits: [mouse, pointed-nose]
possible_traits: [snout, grey, dark, brown, garden, cellar, compost, musty-smell, shed,
  small-droppings, droppings, fast, pet, scratching, short-tail, noise]
dropping_size_mm: [2, 6]
