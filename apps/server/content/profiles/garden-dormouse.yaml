prior: { europe: 2, north_america: 0.05 }
peak_months: [4, 5, 6, 7, 8, 9, 10]
caption: { en: "Black eye mask, tufted tail", de: "Schwarze Augenmaske, Schwanzquaste" }
typical_traits: [mouse, mask, bushy-tail, night]
possible_traits: [mammal, big-eyes, white-belly, garden, shed, attic, balcony, scratching, fruit,
  wall-cavity, large-droppings, droppings, noise]
dropping_size_mm: [7, 15]
