prior: { europe: 42, north_america: 13 }
names:
  en: [clothes moth, carpet moth, wool moth, closet moth, wardrobe moth, clothing moth]
  de: [Kleidermotte, Textilmotte, Teppichmotte]
caption: { en: "Plain, shiny straw-gold wings", de: Einfarbig strohgelb glänzende Flügel }
typical_traits: [moth, winged, flying, gold, tan, wardrobe, wool, carpet, fabric-damage, holes,
  silk, bedroom]
possible_traits: [shiny, white, silver, brown, slender, flees-light, living-room, larval-cases,
  skirting, ceiling, night, fast]
