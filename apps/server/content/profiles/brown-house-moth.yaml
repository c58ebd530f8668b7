prior: { europe: 3, north_america: 2 }
caption: { en: Bronze-brown with black flecks, de: Bronzebraun mit schwarzen Flecken }
typical_traits: [moth, brown, mottled, winged, flying]
possible_traits: [spotted, damp, carpet, wool, pantry, birds-nearby, cellar, attic, old-building,
  skirting, dark, bathroom, larva, black]
