prior: { europe: 4, north_america: 8 }
peak_months: [5, 6, 7, 8, 9]
names:
  en: [root weevil]
caption: { en: "Matt black, short broad snout", de: "Matt schwarz, kurzer breiter Rüssel" }
typical_traits: [beetle, snout, black, notched-leaves, shrub, leaves, night, slow]
possible_traits: [dark, grey, garden, potting-soil, roots, larva, dying-plants, balcony, ceiling,
  mottled, hard-shell, eaten-plants, houseplant, living-room, facade, white, legless, bathroom,
  kitchen, summer, brown, drain]
