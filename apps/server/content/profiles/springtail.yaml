prior: { europe: 7, north_america: 22 }
caption: { en: "Tiny, soft, jumps, never bites", de: "Winzig, weich, springt, beißt nie" }
typical_traits: [jumping, damp, potting-soil, bathroom, white, grey]
possible_traits: [black, dark, houseplant, drain, window, many, slender, brown, silver, cellar,
  kitchen, under-objects, standing-water, balcony, clustered, flea, tan, translucent, new-building,
  spotted, fast, paving, skirting, long-antennae, pepper-specks, winter, striped, spring, bed, blue,
  bedroom, facade, garden, ceiling, living-room]
