prior: { europe: 22, north_america: 46 }
peak_months: [3, 4, 5, 6, 7]
names:
  en: [carpet beetle]
  de: [Teppichkäfer]
caption: { en: "Round, domed and speckled", de: "Rund, gewölbt und gescheckt" }
typical_traits: [beetle, round, mottled, window, hard-shell, slow]
possible_traits: [oval, brown, black, white, spotted, striped, black-and-white, tan, flying, winged,
  carpet, wool, bed, bedroom, ceiling, bathroom, kitchen, living-room, wardrobe, flowers,
  shed-skins, seeks-light, skirting, zigzag, yellow, spring, grey, orange, dark, pet, single,
  travel, attic, drain, pantry, red-brown, apartment-block]
