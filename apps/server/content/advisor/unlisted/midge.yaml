name: { en: Midge or mayfly, de: Zuckmücke oder Eintagsfliege }
taxa: [Chironomidae, Chironomus, Ephemeroptera]
advice:
  en: They do not bite and last only days. Keep outside lights off in the evening.
  de: Sie stechen nicht und leben nur Tage. Lassen Sie abends das Außenlicht aus.
profile:
  prior: { europe: 1.5, north_america: 4 }
  names:
    en: [mayfly, lake fly]
    de: [Zuckmücke, Eintagsfliege]
  typical_traits: [gnat, swarming, standing-water, seeks-light, flying, facade]
  possible_traits: [mosquito, many, green, slender, night, winged]
  body_size_mm: [3, 20]
  examples:
    en:
      - thousands of mosquito like things with feathery antennae cover the house by the lake but never bite
    de:
      - Wolken von Mücken tanzen am See und sitzen an der Fassade, stechen aber nicht
