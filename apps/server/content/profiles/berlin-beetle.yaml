prior: { europe: 4, north_america: 0.3 }
caption: { en: "Narrow, with three pale bands", de: "Schmal, mit drei hellen Binden" }
typical_traits: [beetle, slender, striped, dark, window, pale-band]
possible_traits: [brown, black, apartment-block, flying, old-building, living-room, wool, pantry,
  oval, wardrobe, white, furry]
