prior: { europe: 1.5, north_america: 0.5 }
peak_months: [3, 4, 5, 6]
caption: { en: Round holes of 3–4 mm in old oak, de: Runde Löcher von 3–4 mm in alter Eiche }
typical_traits: [beetle, oak, timber, old-building, wood-noise, pinholes, holes]
possible_traits: [wood-dust, damp, brown, mottled, attic, hard-pellets, noise]
hole_size_mm: [2.6, 4]
