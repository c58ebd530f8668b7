prior: { europe: 7, north_america: 8 }
peak_months: [4, 5, 6, 7, 8, 9, 10]
names:
  en: [bluebottle, greenbottle, bottle fly]
caption: { en: Metallic blue or green, de: Metallisch blau oder grün }
typical_traits: [fly, metallic, blue, green, buzzing, flying, winged, meat]
possible_traits: [shiny, large, plump, window, rubbish, many, black, kitchen, attic, musty-smell,
  wall-cavity, cellar, living-room, ceiling, firewood]
