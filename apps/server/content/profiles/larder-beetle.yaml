prior: { europe: 8, north_america: 13 }
names:
  de: [Speckkäfer]
caption: { en: "Black, with a pale dotted band", de: "Schwarz mit heller, gepunkteter Binde" }
typical_traits: [beetle, pale-band, black, dark, oval, pet-food, meat]
possible_traits: [spotted, kitchen, pantry, tan, brown, striped, window, attic, birds-nearby,
  hard-shell, bathroom, living-room, cellar, grey, flying, yellow, white, two-tone-wings, spring,
  bedroom, carpet, ceiling, seeks-light, skirting]
