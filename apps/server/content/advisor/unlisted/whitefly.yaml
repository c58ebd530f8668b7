name: { en: Whitefly, de: Weiße Fliege }
taxa: [Trialeurodes, Bemisia, Aleyrodes]
advice:
  en: >-
    Rinse the undersides of the leaves. Hang up yellow sticky cards only indoors or in a greenhouse.
  de: >-
    Spülen Sie die Blattunterseiten ab. Hängen Sie Gelbtafeln nur im Haus oder Gewächshaus auf.
profile:
  prior: { europe: 2, north_america: 4 }
  names:
    en: [whitefly, white fly, white flies]
    de: [weiße Fliege, Mottenschildlaus]
  typical_traits: [gnat, white, flying, leaves, sticky-leaves, vegetables]
  possible_traits: [fly, moth, houseplant, swarming, winged]
  body_size_mm: [1, 2.5]
  examples:
    en:
      - a cloud of tiny snow white flying specks rises when I touch the tomato leaves
    de:
      - winzige schneeweiße Tierchen fliegen von der Blattunterseite auf
