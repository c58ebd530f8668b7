name: { en: Leaf beetle, de: Blattkäfer }
taxa: [Chrysomelidae, Leptinotarsa, Xanthogaleruca, Diabrotica]
advice:
  en: Pick them off by hand and cover young plants with a fine net.
  de: Sammeln Sie die Käfer ab und schützen Sie junge Pflanzen mit einem feinen Netz.
profile:
  prior: { europe: 2, north_america: 6 }
  names:
    en: [flea beetle, potato beetle, cucumber beetle, lily beetle, elm leaf beetle]
    de: [Kartoffelkäfer, Lilienhähnchen, Erdfloh]
  typical_traits: [beetle, leaves, eaten-plants, garden, vegetables, holes]
  possible_traits: [striped, yellow-and-black, red, shiny, spotted, jumping, green, flowers, shrub,
    metallic]
  body_size_mm: [2, 12]
  examples:
    en:
      - yellow beetles with black stripes are eating the potato and cucumber leaves
      - bright red beetles on the lilies
      - shiny specks hop off the radish leaves, which are full of shot holes
    de:
      - gelb-schwarz gestreifte Käfer fressen das Kartoffelkraut
