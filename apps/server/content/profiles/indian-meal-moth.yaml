prior: { europe: 42, north_america: 30 }
names:
  en: [pantry moth, food moth, meal moth, kitchen moth, flour moth, grain moth]
  de: [Lebensmittelmotte, Küchenmotte, Mehlmotte, Speisemotte, Vorratsmotte]
caption: { en: "Pale in front, copper behind", de: "Vorn hell, hinten kupferrot" }
typical_traits: [moth, winged, flying, two-tone-wings, red-brown, brown, kitchen, pantry, ceiling,
  grain, nuts, flour, silk, clumps]
possible_traits: [tan, grey, pet-food, whole-grain, spices, slender, striped, night, living-room,
  larval-cases, seeks-light, bedroom, cellar, pale-band, dark, wardrobe, gold, spider-web]
