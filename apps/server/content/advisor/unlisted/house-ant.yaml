name: { en: Argentine ant or another small house ant, de: Argentinische oder andere kleine Hausameise }
taxa: [Linepithema humile, Monomorium minimum, Nylanderia, Paratrechina]
advice:
  en: >-
    Store food in sealed containers, wash away the trails and seal the gaps where they enter. Do not
    spray, because that can split the colony.
  de: >-
    Lagern Sie Lebensmittel dicht verschlossen, wischen Sie die Straßen weg und dichten Sie die
    Zugänge ab. Sprühen Sie nicht, denn das kann die Kolonie aufteilen.
profile:
  prior: { europe: 0.2, north_america: 8 }
  names:
    en: [argentine ant, crazy ant]
    de: [Argentinische Ameise]
  typical_traits: [ant, brown, trail, many, kitchen, sweets]
  possible_traits: [black, dark, bathroom, pantry, damp, garden, pet-food, fast, summer, winter]
  body_size_mm: [1.5, 3]
  examples:
    en:
      - endless columns of small dull brown ants enter the whole street's houses in dry weather
      - thin long legged ants dash about at random on the counter and never keep to a trail
      - tiny ants nest under every pot and move indoors with their queens when the soil floods
    de:
      - breite Kolonnen kleiner brauner Ameisen ziehen im Ferienhaus am Mittelmeer durch die Küche
