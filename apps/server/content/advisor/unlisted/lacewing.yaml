name: { en: Lacewing, de: Florfliege }
taxa: [Chrysopidae, Chrysoperla]
advice:
  en: It is harmless, and its young eat aphids. Let it winter in a cool room.
  de: >-
    Sie ist harmlos, ihre Larven fressen Blattläuse. Lassen Sie sie in einem kühlen Raum
    überwintern.
profile:
  prior: { europe: 1.5, north_america: 1.5 }
  names:
    en: [lacewing]
    de: [Florfliege]
  typical_traits: [green, winged, flying, translucent]
  possible_traits: [fly, window, attic, seeks-light, slender, autumn, gold]
  body_size_mm: [10, 20]
  examples:
    en:
      - delicate pale green insect with clear netted wings and golden eyes at the window
    de:
      - zartes grünes Insekt mit durchsichtigen Netzflügeln und goldenen Augen
