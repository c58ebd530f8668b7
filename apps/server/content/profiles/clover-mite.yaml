prior: { europe: 6, north_america: 12 }
peak_months: [3, 4, 5, 6]
names:
  en: [concrete mite, red mite]
  de: [Samtmilbe]
caption: { en: Red dots on sunny walls, de: Rote Pünktchen an sonnigen Wänden }
typical_traits: [mite, red, red-smear, facade, window, daytime, balcony, spring]
possible_traits: [many, red-brown, spider, paving, lawn, orange, new-building, eight-legs, fast,
  brown, ceiling, autumn, dark, green, black, living-room, bedroom]
