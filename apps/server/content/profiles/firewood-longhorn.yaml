prior: { europe: 4, north_america: 6 }
peak_months: [1, 2, 3, 4, 5, 11, 12]
caption: { en: "Long feelers, comes from logs", de: "Lange Fühler, kommt aus Brennholz" }
typical_traits: [beetle, firewood, long-antennae, living-room]
possible_traits: [slender, brown, tan, blue, red, red-brown, window, flying, winged, wood-dust,
  winter, timber, black, yellow-and-black, oval-holes, yellow, zigzag, wasp, long-legs, striped,
  larva, spring]
hole_size_mm: [3, 7]
