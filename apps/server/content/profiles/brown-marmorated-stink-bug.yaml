prior: { europe: 21, north_america: 24 }
peak_months: [1, 2, 3, 4, 9, 10, 11, 12]
names:
  en: [stink bug]
  de: [Stinkwanze, Stinkkäfer]
caption:
  en: Mottled shield, white-ringed feelers
  de: Marmorierter Schild, weiß geringelte Fühler
typical_traits: [true-bug, shield-shaped, mottled, brown, smells-crushed, window, slow, autumn]
possible_traits: [grey, flat, flying, winged, buzzing, facade, balcony, ceiling, living-room,
  bedroom, attic, long-antennae, vegetables, fruit, beetle, striped, seeks-light, armoured, winter,
  black-and-white, eggs, spotted, red-and-black, leaves, bathroom, kitchen, single]
