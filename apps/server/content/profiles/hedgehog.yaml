prior: { europe: 3, north_america: 0.05 }
peak_months: [4, 5, 6, 7, 8, 9, 10, 11]
caption: { en: "Spines, snuffles at night", de: "Stacheln, schnauft nachts" }
typical_traits: [mammal, spines, garden, night]
possible_traits: [droppings, lawn, under-objects, rolls-up, black, pet-food, balcony, shrub,
  scratching, glittering-droppings, noise]
dropping_size_mm: [25, 50]
