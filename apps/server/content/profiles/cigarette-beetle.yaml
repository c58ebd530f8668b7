prior: { europe: 4, north_america: 10 }
caption: { en: "Rounded, smooth, light brown", de: "Rundlich, glatt, hellbraun" }
typical_traits: [beetle, round, tan, red-brown, brown, spices, tobacco, pantry]
possible_traits: [oval, kitchen, flying, winged, pinholes, humped, window, pet-food, grain,
  seeks-light, holes, bedroom, night, shiny, bathroom, bed, living-room, ceiling]
hole_size_mm: [1, 2]
