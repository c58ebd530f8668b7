prior: { europe: 7, north_america: 10 }
caption: { en: "Fine webs, speckled leaves", de: "Feine Gespinste, gesprenkelte Blätter" }
typical_traits: [mite, stippled-leaves, silk, houseplant, leaves]
possible_traits: [spider-web, red, dry, yellow, green, vegetables, spider, white, dying-plants,
  orange, flowers, spotted, mottled, shrub, eight-legs]
