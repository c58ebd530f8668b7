prior: { europe: 28, north_america: 17 }
peak_months: [6, 7, 8, 9, 10]
names:
  de: [Obstfliege]
caption: { en: "Tan and plump, with red eyes", de: "Gelbbraun und rundlich, rote Augen" }
typical_traits: [gnat, flying, winged, tan, brown, red-eyes, fruit, kitchen, rubbish, hovering]
possible_traits: [fly, swarming, drain, compost, plump, yellow, many, slow, orange, sweets,
  bathroom, pantry, window]
