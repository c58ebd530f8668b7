prior: { europe: 22, north_america: 4 }
caption: { en: "Matt grey, very long tail bristles", de: "Matt grau, sehr lange Schwanzfäden" }
typical_traits: [bristletail, grey, mottled, tail-bristles, long-antennae, tapered, paper, dry,
  new-building, fast, living-room, night]
possible_traits: [silver, brown, furry, bedroom, skirting, bathroom, ceiling, flees-light, wardrobe,
  holes, slender, flat, kitchen]
