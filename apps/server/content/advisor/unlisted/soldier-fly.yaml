name: { en: Soldier fly, de: Waffenfliege }
taxa: [Hermetia]
advice:
  en: The larvae are harmless and speed up compost. Cover fresh scraps if you want fewer.
  de: >-
    Die Larven sind harmlos und beschleunigen den Kompost. Decken Sie frische Reste ab, wenn es
    weniger werden sollen.
profile:
  prior: { europe: 0.7, north_america: 4 }
  names:
    en: [soldier fly]
    de: [Soldatenfliege]
  typical_traits: [larva, compost, armoured, flat, brown]
  possible_traits: [grey, rubbish, black, fly, wasp, bathroom, legless, tapered]
  body_size_mm: [13, 26]
  examples:
    en:
      - the compost bin is heaving with big leathery flattened grey brown segmented grubs
      - "My compost tumbler is seething with big flat tough gray-brown segmented maggots, and some crawl out across the patio."
    de:
      - ledrige, flache, graubraune Larven wimmeln im Komposter
