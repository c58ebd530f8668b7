prior: { europe: 11, north_america: 10 }
peak_months: [1, 2, 3, 9, 10, 11, 12]
names:
  en: [field mouse, deer mouse, field mice]
caption: { en: "Brown, white belly, large eyes", de: "Braun, weißer Bauch, große Augen" }
typical_traits: [mouse, brown, white-belly, big-eyes, shed, cellar, small-droppings, garden]
possible_traits: [droppings, gnawing, scratching, attic, night, nuts, kitchen, bare-tail, jumping,
  woods, pantry, fast, wall-cavity, car, nest, vegetables, tan, rice-shaped, pet-food, white,
  autumn, noise]
dropping_size_mm: [3, 7]
