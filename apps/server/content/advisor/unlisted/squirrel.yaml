name: { en: Squirrel, de: Eichhörnchen }
taxa: [Sciurus, Tamiasciurus]
advice:
  en: >-
    Use no poison, and close its way in only once it and any young have left. In Germany red
    squirrels and their nests are protected, so ask the nature conservation authority first.
  de: >-
    Verwenden Sie kein Gift und verschließen Sie den Zugang erst, wenn das Tier und seine Jungen
    fort sind. In Deutschland sind Eichhörnchen und ihre Nester geschützt, fragen Sie deshalb vorher
    die Naturschutzbehörde.
profile:
  prior: { europe: 2, north_america: 12 }
  names:
    en: [squirrel]
    de: [Eichhörnchen]
  typical_traits: [mammal, bushy-tail, attic, daytime, scratching, gnawing, nuts, noise]
  possible_traits: [thumping, grey, red-brown, shrub, balcony, insulation, large-droppings,
    droppings, birds-nearby, holes, eaves, garden]
  body_size_mm: [180, 300]
  dropping_size_mm: [7, 12]
  examples:
    en:
      - running and rolling noises in the attic early in the morning, quiet at night, acorns stashed in the insulation
      - a hole chewed in the fascia and something grey with a big fluffy tail goes in by day
      - keeps digging in my planters, burying nuts and emptying the bird feeder
    de:
      - rotbraunes Tier mit buschigem Schwanz baut tagsüber ein Nest auf dem Balkon und versteckt Nüsse
