prior: { europe: 6, north_america: 9 }
caption: { en: "Black mask, ringed tail", de: "Schwarze Maske, geringelter Schwanz" }
typical_traits: [mammal, mask, raided, attic, thumping, night, rubbish, twisted-droppings, noise]
possible_traits: [droppings, grey, garden, lawn, insulation, bushy-tail, balcony, pet-food, fruit,
  standing-water, furry, large, shed, scratching, pet, gnawing]
dropping_size_mm: [50, 130]
