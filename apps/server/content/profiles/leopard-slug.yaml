prior: { europe: 2, north_america: 3 }
peak_months: [4, 5, 6, 7, 8, 9, 10]
caption: { en: "Grey, with black spots", de: Grau mit schwarzen Flecken }
typical_traits: [slug, spotted, mottled, large, grey]
possible_traits: [striped, slime, cellar, garden, compost, night, damp, brown]
