prior: { europe: 7, north_america: 2 }
peak_months: [4, 5, 6, 7, 8, 9]
names:
  de: [Zünsler]
caption: { en: "Green with black stripes, in box", de: "Grün-schwarz gestreift, im Buchs" }
typical_traits: [larva, boxwood, green, silk, eaten-plants, shrub]
possible_traits: [striped, black, dark-head, spotted, garden, leaves, dying-plants, moth, yellow,
  brown, white, flying]
body_size_mm: [8, 40]
