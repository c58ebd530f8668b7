prior: { europe: 3, north_america: 2 }
names:
  en: [dust mite]
  de: [Hausstaub, Hausstauballergie]
caption: { en: Invisible; causes sneezing, de: "Unsichtbar, löst Niesen aus" }
typical_traits: [mite, sneezing, bed]
possible_traits: [bedroom, carpet, night, unseen, damp, living-room, eight-legs]
