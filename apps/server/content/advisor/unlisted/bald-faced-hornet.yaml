name: { en: Bald-faced hornet, de: Weißgesichtige Wespe }
taxa: [Dolichovespula maculata]
advice:
  en: >-
    It defends its nest, so stay 5 m away. The colony dies in autumn; call a professional if the
    nest is by a path. After a sting, call the emergency number for trouble breathing, faintness or
    a swollen face.
  de: >-
    Sie verteidigt ihr Nest, halten Sie 5 m Abstand. Das Volk stirbt im Herbst; an Wegen hilft ein
    Fachbetrieb. Wählen Sie nach einem Stich bei Atemnot, Schwindel oder geschwollenem Gesicht den
    Notruf.
profile:
  prior: { europe: 0.05, north_america: 7 }
  names:
    en: [bald faced hornet, white faced hornet]
  typical_traits: [wasp, hornet, black-and-white, paper-nest, nest, shrub, flying]
  possible_traits: [black, white, large, eaves, sting, grey, bee]
  body_size_mm: [15, 22]
  examples:
    en:
      - black wasps with white faces and white marks on the tail
      - big gray paper nest high in a tree with black and white wasps going in at the bottom
      - "A gray basketball size paper nest has appeared high on the house, with large black wasps with white faces and white tail marks."
    de:
      - schwarze Wespen mit weißem Gesicht an einem grauen Nest im Baum
