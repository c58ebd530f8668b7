prior: { europe: 6, north_america: 19 }
caption: { en: "Very many long legs, very fast", de: "Sehr viele lange Beine, sehr schnell" }
typical_traits: [centipede, many-legs, long-legs, fast, striped, bathroom, cellar, ceiling]
possible_traits: [long-antennae, tan, yellow, grey, brown, night, damp, slender, furry, large,
  drain, bedroom, single, living-room]
body_size_mm: [20, 70]
