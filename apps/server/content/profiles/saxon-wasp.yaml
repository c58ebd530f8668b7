prior: { europe: 4, north_america: 2 }
peak_months: [5, 6, 7, 8]
caption: { en: Grey ball nest hanging in view, de: "Graues, frei hängendes Kugelnest" }
typical_traits: [wasp, paper-nest, nest, attic, shed, flying, winged, yellow-and-black]
possible_traits: [eaves, grey, balcony, striped, round, sting, garden, bee, yellow]
