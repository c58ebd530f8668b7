prior: { europe: 0.2, north_america: 18 }
peak_months: [3, 4, 5, 9, 10, 11]
names:
  en: [box elder bug, boxelder]
caption: { en: "Black, with thin red lines", de: Schwarz mit feinen roten Linien }
typical_traits: [true-bug, red-and-black, facade, clustered, maple, daytime, autumn]
possible_traits: [black, red, orange, window, many, flying, winged, beetle, garden, flat, swarming,
  under-objects, striped, shrub, spring, balcony, oval, grey, dark, winter, living-room, slow,
  red-eyes, slender, tandem, bedroom]
body_size_mm: [4, 14]
