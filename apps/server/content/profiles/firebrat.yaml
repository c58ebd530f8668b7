prior: { europe: 1.5, north_america: 3 }
caption: { en: "Banded, only near heat", de: "Gebändert, nur an Wärmequellen" }
typical_traits: [bristletail, heat-source, mottled, striped, tail-bristles]
possible_traits: [fast, tapered, brown, grey, tan, long-antennae, night, cellar, kitchen]
