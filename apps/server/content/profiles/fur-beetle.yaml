prior: { europe: 10, north_america: 13 }
peak_months: [3, 4, 5, 6, 7]
names:
  en: [black carpet beetle]
  de: [Pelzkäfer]
caption: { en: "Long oval, black or dark brown", de: "Länglich oval, schwarz oder dunkelbraun" }
typical_traits: [beetle, oval, black, dark, window]
possible_traits: [brown, spotted, carpet, wool, skirting, flying, winged, bedroom, living-room,
  slow, wardrobe, kitchen, bathroom, shiny, hard-shell, bed, shed-skins, pantry, white, seeks-light,
  spring, dark-head, ceiling, pet, drain, slender, single]
