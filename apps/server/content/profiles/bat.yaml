prior: { europe: 8, north_america: 9 }
peak_months: [4, 5, 6, 7, 8, 9, 10]
caption: { en: Flies out at dusk, de: Fliegt in der Dämmerung aus }
typical_traits: [mammal, glittering-droppings, droppings, attic, night, flying, eaves]
possible_traits: [winged, scratching, wall-cavity, small-droppings, facade, window, rice-shaped,
  balcony, furry, brown, black, musty-smell, shed, bedroom, living-room, noise]
body_size_mm: [35, 250]
dropping_size_mm: [4, 12]
