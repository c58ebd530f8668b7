prior: { europe: 17, north_america: 15 }
names:
  en: [psocid, book lice, booklice]
  de: [Staubläuse, Bücherläuse]
caption: { en: "Pale and soft, about 1 mm", de: "Blass und weich, etwa 1 mm" }
typical_traits: [louse, white, translucent, tan, damp, paper, new-building, jerky]
possible_traits: [mite, brown, grey, fast, long-antennae, pantry, kitchen, bathroom, window,
  ceiling, grain, flour, many, bedroom, skirting, cellar, living-room, bed, slender, termite,
  wardrobe, summer, drain, furniture]
