prior: { europe: 4, north_america: 0.2 }
peak_months: [1, 2, 3, 4, 9, 10, 11, 12]
caption: { en: "Grey shield, dotted wing tip", de: "Grauer Schild, gepunktete Flügelspitze" }
typical_traits: [true-bug, shield-shaped, grey, mottled]
possible_traits: [brown, window, facade, autumn, smells-crushed, slow, spotted, buzzing, flying,
  balcony, living-room]
