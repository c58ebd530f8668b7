prior: { europe: 3, north_america: 2 }
peak_months: [4, 5, 6]
caption: { en: "Hairless, veils whole shrubs", de: "Unbehaart, spinnt ganze Sträucher ein" }
typical_traits: [larva, silk, shrub, eaten-plants, spotted]
possible_traits: [spider-web, white, grey, yellow, many, clustered, garden, nest, leaves]
body_size_mm: [8, 22]
