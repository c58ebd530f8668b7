prior: { europe: 21, north_america: 0.15 }
names:
  en: [marten]
  de: [Marder]
caption: { en: "Cat-sized, with a white bib", de: "Katzengroß, mit weißem Kehlfleck" }
typical_traits: [mammal, attic, thumping, night, twisted-droppings, droppings, car, insulation,
  gnawing, white-belly, noise]
possible_traits: [bushy-tail, brown, slender, scratching, musty-smell, shed, garden, meat,
  birds-nearby, furry, balcony, winter, raided]
dropping_size_mm: [60, 100]
