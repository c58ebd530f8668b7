name: { en: Plaster or fungus beetle, de: Moderkäfer }
taxa: [Latridiidae, Ahasverus, Cryptophagus]
advice:
  en: It feeds on mould and disappears once the walls are dry.
  de: Er lebt von Schimmel und verschwindet, sobald die Wände trocken sind.
profile:
  prior: { europe: 2, north_america: 4 }
  names:
    en: [plaster beetle, foreign grain beetle, fungus beetle]
    de: [Moderkäfer, Schimmelkäfer]
  typical_traits: [beetle, damp, new-building, brown]
  possible_traits: [red-brown, window, bathroom, ceiling, many, dark, flying]
  body_size_mm: [1, 2.5]
  examples:
    en:
      - lots of minute brown beetles on the walls of our newly built house in late summer, none in the food
      - "We moved into a brand new home in late summer and there are thousands of tiny brown beetles, 1/16 inch, at the windows and in the sinks. None in the food."
    de:
      - winzige braune Käferchen an der feuchten Wand im Neubau, nicht in den Vorräten
