prior: { europe: 3, north_america: 4 }
names:
  en: [grain mite, mold mite, mould mite]
caption: { en: Looks like moving dust, de: Sieht aus wie wandernder Staub }
typical_traits: [mite, dust-covered, white, flour, grain, pantry, musty-smell]
possible_traits: [pet-food, damp, kitchen, translucent, tan, many, eight-legs]
