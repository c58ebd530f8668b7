prior: { europe: 7, north_america: 7 }
names:
  en: [daddy long legs, daddy longlegs]
  de: [Zitterspinne]
caption: { en: "Thread-thin legs, hangs in a web", de: "Fadendünne Beine, hängt im Netz" }
typical_traits: [spider, long-legs, spider-web, ceiling, vibrating, cellar, eight-legs]
possible_traits: [slender, grey, tan, translucent, bathroom, white, living-room, bedroom, brown,
  silk]
body_size_mm: [6, 50]
