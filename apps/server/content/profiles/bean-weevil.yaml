prior: { europe: 2, north_america: 2 }
caption: { en: "Mottled teardrop, in dried beans", de: "Gescheckt, tropfenförmig, in Bohnen" }
typical_traits: [beetle, pulses, pinholes, holes, pantry]
possible_traits: [mottled, brown, grey, tapered, flying, kitchen, window, winged, oval, grain,
  spotted, larva]
hole_size_mm: [1.5, 3]
