name: { en: Fire ant, de: Feuerameise oder Knotenameise }
taxa: [Solenopsis, Myrmica]
advice:
  en: >-
    It stings, so keep children and pets off the nest, and ask a local advice service about baits.
    After a sting, call the emergency number for trouble breathing, faintness or a swollen face.
  de: >-
    Sie sticht. Halten Sie Kinder und Haustiere vom Nest fern und fragen Sie eine Beratungsstelle
    nach Ködern. Wählen Sie nach einem Stich bei Atemnot, Schwindel oder geschwollenem Gesicht den
    Notruf.
profile:
  prior: { europe: 1, north_america: 6 }
  names:
    en: [fire ant]
    de: [Feuerameise, Knotenameise]
  typical_traits: [ant, red, sting, soil-heaps, lawn, red-brown]
  possible_traits: [bites, garden, nest, ankle-bites, many, ground]
  body_size_mm: [2, 6]
  examples:
    en:
      - reddish ants boil out of a fluffy dirt mound in the yard and their stings burn and leave white pustules
    de:
      - kleine rote Ameisen im Rasen, deren Stiche wie Brennnesseln brennen
