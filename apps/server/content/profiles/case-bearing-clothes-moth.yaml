prior: { europe: 6, north_america: 8 }
names:
  en: [plaster bagworm, household casebearer, casemaking moth]
caption: { en: Buff wings; larva drags a case, de: "Matte Flügel, Larve mit Köcher" }
typical_traits: [moth, larval-cases, wool, carpet, fabric-damage, rice-shaped]
possible_traits: [larva, tan, grey, brown, winged, flying, spotted, wardrobe, skirting, ceiling,
  holes, bedroom, silk, living-room, white, flat, bathroom, cellar]
body_size_mm: [5, 11]
