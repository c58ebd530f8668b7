prior: { europe: 14, north_america: 12 }
peak_months: [3, 4, 5, 6, 7, 8, 9, 10]
names:
  en: [deer tick, tick]
  de: [Zecke]
caption: { en: "Eight legs, plain dark back plate", de: "Acht Beine, einfarbig dunkler Schild" }
typical_traits: [tick, attached, eight-legs, skin, pet, woods]
possible_traits: [flat, round, black, dark, brown, red-brown, grey, oval, garden, lawn, bites,
  blood, slow, plump, scalp, spider, red, ankle-bites, orange, tapered, red-and-black, carpet]
body_size_mm: [1, 12]
