prior: { europe: 10, north_america: 18 }
peak_months: [1, 2, 3, 4, 9, 10, 11, 12]
names:
  en: [ladybird, ladybug, lady beetle, asian beetle]
  de: [Marienkäfer]
caption: { en: Glossy dome with spots, de: Glänzende Halbkugel mit Punkten }
typical_traits: [beetle, round, spotted, orange, red, window, clustered, autumn, red-and-black]
possible_traits: [shiny, black, yellow, flying, winged, facade, ceiling, smells-crushed, many,
  attic, swarming, daytime, bites, bedroom, hard-shell, winter, white, balcony, bathroom,
  living-room]
