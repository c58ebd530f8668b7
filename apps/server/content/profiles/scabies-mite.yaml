prior: { europe: 1, north_america: 1 }
names:
  en: [scabies]
  de: [Krätze]
caption: { en: Invisible; needs a doctor, de: "Unsichtbar, ein Fall für die Arztpraxis" }
typical_traits: [mite, itching, skin]
possible_traits: [night, tunnels, eight-legs]
