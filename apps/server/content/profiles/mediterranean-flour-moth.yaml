prior: { europe: 8, north_america: 3 }
caption: { en: Grey wings with dark zigzags, de: Graue Flügel mit dunklem Zickzack }
typical_traits: [moth, grey, zigzag, winged, flying, flour, pantry, kitchen, silk, clumps, grain]
possible_traits: [mottled, ceiling, silver, night, nuts]
