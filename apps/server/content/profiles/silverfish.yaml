prior: { europe: 36, north_america: 17 }
names:
  en: [silverfish]
  de: [Silberfisch, Silberfischchen]
caption: { en: "Shiny silver, short tail bristles", de: "Silbrig glänzend, kurze Schwanzfäden" }
typical_traits: [bristletail, silver, grey, shiny, metallic, tapered, tail-bristles, fast,
  flees-light, bathroom, damp, night]
possible_traits: [long-antennae, slender, flat, wriggling, drain, kitchen, cellar, paper, skirting,
  armoured, bedroom, living-room, white, holes, attic, wardrobe, ceiling, tan, brown, wool]
