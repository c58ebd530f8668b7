prior: { europe: 4, north_america: 6 }
caption: { en: "Dark, bristly, two rear hooks", de: "Dunkel, borstig, zwei Haken hinten" }
typical_traits: [larva, furry, dark, brown, pet-food, meat]
possible_traits: [striped, kitchen, shed-skins, pantry, attic, birds-nearby, timber, black, tapered,
  skirting, fast, bathroom, ceiling, carpet]
body_size_mm: [5, 15]
