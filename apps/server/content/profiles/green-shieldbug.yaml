prior: { europe: 5, north_america: 3 }
peak_months: [5, 6, 7, 8, 9, 10]
names:
  en: [green stink bug]
caption: { en: Plain green shield, de: Einfarbig grüner Schild }
typical_traits: [true-bug, shield-shaped, green]
possible_traits: [vegetables, garden, smells-crushed, leaves, balcony, window, shrub, flying, flat,
  beetle, slow, brown, spotted, fruit, eggs]
