prior: { europe: 2, north_america: 8 }
peak_months: [2, 3, 4, 5, 6, 7, 8, 9, 10]
names:
  en: [wood tick, american dog tick]
caption: { en: Marbled back plate, de: Marmorierter Rückenschild }
typical_traits: [tick, mottled, pet, eight-legs, attached]
possible_traits: [brown, white, lawn, woods, skin, flat, winter, red-brown, grey, scalp, plump,
  carpet, blood, bed]
body_size_mm: [3, 16]
