prior: { europe: 5, north_america: 13 }
peak_months: [4, 5, 6, 7, 8, 9, 10, 11]
names:
  en: [millipede]
  de: [Tausendfüßer, Tausendfüßler]
caption: { en: "Round body, slow, coils up", de: "Runder Körper, langsam, rollt sich ein" }
typical_traits: [centipede, many-legs, rolls-up, slow, dark, slender, damp, cellar]
possible_traits: [larva, black, brown, hard-shell, facade, garden, under-objects, paving, armoured,
  many, shiny, potting-soil, balcony, grey, skirting, smells-crushed, c-shaped, night, striped,
  compost, houseplant, lawn, ceiling, autumn, living-room, bathroom, standing-water, red-brown,
  carpet]
