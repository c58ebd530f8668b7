prior: { europe: 18, north_america: 6 }
names:
  en: [woodworm]
  de: [Holzwurm]
caption: { en: "Brown, humped, round holes in wood", de: "Braun, mit Kapuze, runde Löcher im Holz" }
typical_traits: [beetle, pinholes, holes, wood-dust, timber, furniture, brown, humped]
possible_traits: [larva, old-building, attic, cellar, softwood, dark, window, damp, slender,
  hollow-wood, wood-noise, oval, tunnels, wardrobe, shed, c-shaped, white, skirting, noise]
hole_size_mm: [1, 2.2]
