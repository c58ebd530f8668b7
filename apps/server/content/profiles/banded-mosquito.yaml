prior: { europe: 1.5, north_america: 0.2 }
caption: { en: "Large, brownish, ringed legs", de: "Groß, bräunlich, geringelte Beine" }
typical_traits: [mosquito, striped, flying, winged, bites]
possible_traits: [large, brown, black-and-white, cellar, winter, spotted, standing-water, night,
  long-legs, grey, autumn, sting, gnat, dark]
