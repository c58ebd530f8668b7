prior: { europe: 13, north_america: 13 }
peak_months: [4, 5, 6, 7, 8, 9, 10]
names:
  en: [slug]
  de: [Nacktschnecke]
caption: { en: "Plain brown or orange, no shell", de: "Einfarbig braun bis orange, ohne Haus" }
typical_traits: [slug, slime, eaten-plants, vegetables, garden, night, damp, brown]
possible_traits: [orange, red-brown, red, holes, leaves, flowers, balcony, under-objects, slow,
  lawn, kitchen, cellar, black, grey, plump, eggs]
body_size_mm: [25, 140]
