prior: { europe: 2, north_america: 2 }
caption: { en: "Hard, smooth, yellow-brown rings", de: "Hart, glatt, gelbbraun geringelt" }
typical_traits: [larva, tan, yellow, striped, flour, hard-shell]
possible_traits: [gold, brown, shiny, slender, grain, pantry, pet-food, birds-nearby, armoured,
  attic, kitchen]
body_size_mm: [10, 30]
