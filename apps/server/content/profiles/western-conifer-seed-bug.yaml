prior: { europe: 10, north_america: 14 }
peak_months: [1, 2, 3, 9, 10, 11, 12]
names:
  en: [leaf footed bug, seed bug]
  de: [Kiefernwanze]
caption: { en: "Long, with flared hind legs", de: "Länglich, Hinterbeine verbreitert" }
typical_traits: [true-bug, leaf-legs, brown, zigzag, long-antennae, window, autumn, slow]
possible_traits: [red-brown, buzzing, flying, winged, conifer, smells-crushed, large, slender,
  mottled, long-legs, living-room, facade, balcony, bedroom, ceiling, winter, beetle, flat, white,
  striped, cockroach, seeks-light, single, kitchen, bathroom, firewood, orange]
