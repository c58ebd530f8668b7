prior: { europe: 34, north_america: 44 }
caption: { en: "Flat and red-brown, like an apple pip", de: Flach und rotbraun wie ein Apfelkern }
typical_traits: [true-bug, flat, oval, red-brown, brown, seed-shaped, bed, bedroom, bites,
  bites-in-row, black-spots, blood, night, travel, itching]
possible_traits: [round, red, tan, translucent, striped, shed-skins, living-room, apartment-block,
  musty-smell, skirting, ceiling, flees-light, slow, skin, beetle, clustered, eggs, white, yellow,
  dark, wool, paper, wardrobe, single, bathroom, fast, plump, furniture, tick, armoured]
body_size_mm: [1.5, 8]
is_costly_to_miss: true
