prior: { europe: 13, north_america: 16 }
names:
  en: [moth fly, sewer fly, sink fly, sewer gnat]
caption: { en: "Furry, heart-shaped wings", de: "Pelzige, herzförmige Flügel" }
typical_traits: [gnat, heart-wings, furry, winged, bathroom, drain, ceiling, grey]
possible_traits: [fly, moth, black, dark, flying, damp, cellar, kitchen, jumping, slow, round,
  brown, larva, wriggling, night, slender, window, slime]
