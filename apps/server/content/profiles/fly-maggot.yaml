prior: { europe: 12, north_america: 10 }
peak_months: [5, 6, 7, 8, 9, 10]
names:
  en: [maggot]
  de: [Fliegenmade]
caption: { en: "Legless, tapering to a point", de: "Beinlos, spitz zulaufend" }
typical_traits: [larva, white, legless, wriggling, rubbish, meat]
possible_traits: [tapered, rice-shaped, kitchen, many, compost, pet-food, plump, yellow, carpet,
  cellar, balcony, bathroom, skirting, ceiling, damp, bedroom, attic, summer]
