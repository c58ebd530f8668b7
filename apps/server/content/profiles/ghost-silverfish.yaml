prior: { europe: 2, north_america: 0.2 }
caption: { en: "Whitish, with long tail bristles", de: "Weißlich, mit langen Schwanzfäden" }
typical_traits: [bristletail, white, translucent, tail-bristles, new-building]
possible_traits: [fast, tapered, paper, long-antennae, night, living-room, skirting, bathroom]
