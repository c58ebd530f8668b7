prior: { europe: 11, north_america: 18 }
peak_months: [4, 5, 6, 7, 8, 9]
names:
  de: [Feldwespe]
caption: { en: "Slim, legs dangle in flight", de: "Schlank, Beine hängen im Flug" }
typical_traits: [wasp, open-comb, dangling-legs, slender, nest, eaves, yellow-and-black, flying,
  winged]
possible_traits: [yellow, long-legs, balcony, attic, shed, orange, red-brown, brown, sting, window,
  striped, narrow-waist, garden, bee, paper-nest, car, long-antennae, dark, black, autumn, spring,
  winter, slow, living-room, bedroom, hornet, red, facade]
