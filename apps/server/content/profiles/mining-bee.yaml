prior: { europe: 5, north_america: 5 }
peak_months: [3, 4, 5, 6]
names:
  en: [ground bee, digger bee]
  de: [Erdbiene]
caption: { en: "Furry, one bee to each soil cone", de: "Pelzig, eine Biene je Erdhäufchen" }
typical_traits: [bee, sand-cones, ground, lawn, flying, winged, spring, holes]
possible_traits: [furry, garden, paving, hovering, pollen, nest, pinholes, soil-heaps, brown, many,
  buzzing, red-brown, grey, green, metallic, black, dark]
hole_size_mm: [4, 10]
