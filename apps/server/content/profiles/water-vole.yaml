prior: { europe: 6, north_america: 7 }
names:
  en: [vole]
  de: [Wühlmäuse]
caption: { en: "Flat heaps, gnawed roots", de: "Flache Haufen, angenagte Wurzeln" }
typical_traits: [mouse, flat-heaps, roots, tunnels, garden, dying-plants, lawn]
possible_traits: [soil-heaps, holes, gnawing, short-tail, brown, vegetables, ground, shrub, rat,
  mammal, standing-water, flowers, eaten-plants]
hole_size_mm: [25, 80]
