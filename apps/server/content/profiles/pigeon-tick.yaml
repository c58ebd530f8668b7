prior: { europe: 1, north_america: 0.05 }
caption: { en: "Flat and leathery, head hidden", de: "Flach und ledrig, Kopf verdeckt" }
typical_traits: [tick, flat, oval, birds-nearby, old-building, eight-legs]
possible_traits: [grey, brown, attic, bites, night, window, bedroom, bird, ceiling]
