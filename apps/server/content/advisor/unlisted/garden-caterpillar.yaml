name: { en: Garden caterpillar or sawfly larva, de: Schmetterlingsraupe oder Blattwespenlarve }
taxa: [Pieris, Manduca, Malacosoma, Lymantria, Noctua, Tenthredinidae]
advice:
  en: Pick them off with gloves, and net vegetables. Do not touch hairy ones.
  de: >-
    Sammeln Sie sie mit Handschuhen ab und decken Sie Gemüse mit Netzen ab. Behaarte Raupen nicht
    anfassen.
profile:
  prior: { europe: 3, north_america: 11 }
  names:
    en: [hornworm, cutworm, cabbage worm, tent caterpillar, sawfly, bagworm]
    de: [Kohlweißling, Blattwespe]
  typical_traits: [larva, leaves, eaten-plants, garden, green, vegetables]
  possible_traits: [shrub, furry, striped, holes, flowers, large, spotted, silk, black, yellow,
    droppings]
  body_size_mm: [12, 90]
  examples:
    en:
      - green caterpillars are eating holes in the kale and broccoli
      - finger thick green caterpillar with a horn stripped my tomato plant
      - fuzzy black and orange caterpillar crossing the path
      - little green larvae line the edges of the rose leaves
    de:
      - grüne Raupen fressen Löcher in den Kohl
      - fingerdicke Raupe mit Horn am Hinterende im Garten
