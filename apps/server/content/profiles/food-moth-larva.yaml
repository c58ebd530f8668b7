prior: { europe: 22, north_america: 18 }
names:
  en: [pantry worm]
caption:
  en: Cream grub with a brown head, in food
  de: Helle Raupe mit braunem Kopf, in Vorräten
typical_traits: [larva, white, dark-head, kitchen, pantry, ceiling, grain, nuts, flour, silk,
  clumps, slow]
possible_traits: [yellow, green, pet-food, whole-grain, wriggling, larval-cases, spices, slender,
  holes, sweets, bedroom, living-room, tan, spider-web]
