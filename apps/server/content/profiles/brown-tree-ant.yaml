prior: { europe: 6, north_america: 0.2 }
peak_months: [2, 3, 4, 5, 6, 7]
caption: { en: "Pale in front, dark behind", de: "Vorn hell, hinten dunkel" }
typical_traits: [ant, brown, timber, shavings, insulation, skirting]
possible_traits: [tan, wood-dust, two-tone-wings, wall-cavity, old-building, trail, winter, damp,
  living-room, attic, kitchen, bathroom, ceiling, dark, sweets, window, spring]
