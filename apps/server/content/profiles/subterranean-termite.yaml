prior: { europe: 0.3, north_america: 24 }
peak_months: [2, 3, 4, 5, 6]
names:
  en: [termite]
  de: [Termite]
caption: { en: "No waist, four equal wings", de: "Keine Taille, vier gleich lange Flügel" }
typical_traits: [termite, mud-tubes, shed-wings, swarming, timber, hollow-wood, winged, tandem,
  spring]
possible_traits: [white, black, dark, ant, cellar, window, flying, many, damp, translucent,
  skirting, wall-cavity, under-objects, ground, paper, firewood, bathroom, pinholes, tunnels,
  mud-plugs, potting-soil, brown, ceiling, garden, tan, gold, holes, living-room, kitchen]
body_size_mm: [3, 12]
is_costly_to_miss: true
