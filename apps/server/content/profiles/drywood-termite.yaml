prior: { europe: 0.15, north_america: 8 }
caption: { en: Leaves heaps of hard pellets, de: Hinterlässt Häufchen harter Kügelchen }
typical_traits: [termite, hard-pellets, timber, furniture, pinholes]
possible_traits: [shed-wings, wood-dust, swarming, winged, holes, attic, window, red-brown, brown,
  tan, hollow-wood, seeks-light, droppings]
hole_size_mm: [1, 2]
dropping_size_mm: [0.7, 1.5]
