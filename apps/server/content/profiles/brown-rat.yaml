prior: { europe: 24, north_america: 17 }
caption:
  en: Large, blunt nose, thick bare tail
  de: Groß, stumpfe Nase, dicker nackter Schwanz
typical_traits: [rat, brown, grey, bare-tail, droppings, large-droppings, gnawing, tunnels, garden,
  cellar, compost, rubbish, grease-marks, night, scratching, noise]
possible_traits: [holes, drain, shed, ground, wall-cavity, attic, birds-nearby, pet-food,
  musty-smell, kitchen, fast, balcony, lawn, furry, bathroom, car, thumping, insulation, mouse,
  plump, skirting, fruit]
hole_size_mm: [50, 100]
dropping_size_mm: [12, 20]
