prior: { europe: 4, north_america: 8 }
peak_months: [4, 5, 6, 7, 8, 9]
names:
  en: [bird mite, chicken mite]
  de: [Vogelmilbe, Hühnermilbe]
caption: { en: "Moving specks near a bird's nest", de: Wandernde Pünktchen nahe einem Vogelnest }
typical_traits: [mite, birds-nearby, bites, night, itching]
possible_traits: [grey, red, dark, black, window, bed, bedroom, many, skin, attic, eaves, blood,
  bird, nest, bathroom, translucent, white, spotted, eight-legs, spring, ceiling, wall-cavity, tan]
