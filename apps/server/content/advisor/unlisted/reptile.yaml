name: { en: "Snake, lizard or toad", de: "Schlange, Eidechse oder Kröte" }
taxa: [Serpentes, Lacertidae, Hemidactylus, Bufo]
advice:
  en: >-
    Keep your distance and leave it a way out. Many are protected; a wildlife service can move it.
    After a snake bite, call the emergency number.
  de: >-
    Halten Sie Abstand und lassen Sie dem Tier einen Ausweg. Viele sind geschützt; eine
    Wildtierstation hilft weiter. Wählen Sie nach einem Schlangenbiss den Notruf.
profile:
  prior: { europe: 1.5, north_america: 4 }
  names:
    en: [snake, lizard, gecko, toad, frog]
    de: [Schlange, Eidechse, Kröte, Frosch, Blindschleiche, Ringelnatter]
  typical_traits: [garden]
  possible_traits: [cellar, striped, green, brown, fast, under-objects, legless]
  body_size_mm: [60, 900]
  examples:
    en:
      - long scaly animal slid under the steps and flicked its tongue
      - dark droppings with a white tip on the wall near the porch light
    de:
      - schuppiges langes Tier liegt zusammengerollt im Lichtschacht
