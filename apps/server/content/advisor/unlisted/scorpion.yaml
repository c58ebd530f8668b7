name: { en: Scorpion, de: Skorpion }
taxa: [Scorpiones, Centruroides, Euscorpius]
advice:
  en: >-
    Do not touch it, and shake out shoes and bedding. After a sting, call a poison centre, or the
    emergency number for a child, trouble breathing or twitching.
  de: >-
    Nicht anfassen, Schuhe und Bettzeug ausschütteln. Rufen Sie nach einem Stich den Giftnotruf an,
    bei einem Kind, Atemnot oder Zuckungen den Notruf.
profile:
  prior: { europe: 0.2, north_america: 2 }
  names:
    en: [scorpion]
    de: [Skorpion]
  typical_traits: [pincers, sting, night, eight-legs]
  possible_traits: [tan, brown, large, bathroom]
  body_size_mm: [25, 80]
  examples:
    en:
      - claws in front and a curled tail with a stinger, glows under UV light
    de:
      - Scheren vorn und ein hochgebogener Schwanz mit Stachel, im Koffer aus dem Urlaub
