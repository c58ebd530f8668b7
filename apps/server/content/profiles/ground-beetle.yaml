prior: { europe: 6, north_america: 12 }
peak_months: [4, 5, 6, 7, 8, 9, 10]
caption: { en: "Hard wing cases, visible jaws", de: "Harte Flügeldecken, sichtbare Kiefer" }
typical_traits: [beetle, black, shiny, fast, cellar, garden, single, hard-shell]
possible_traits: [dark, metallic, large, under-objects, night, long-legs, green, blue, seeks-light,
  living-room, balcony, oval, flat, gold, long-antennae, bathroom, red-brown, brown, pincers,
  smells-crushed, bedroom, carpet, slender, many, skirting, kitchen]
