prior: { europe: 9, north_america: 0.6 }
peak_months: [3, 4, 5, 6, 7, 8, 9]
names:
  de: [Feuerkäfer]
caption: { en: "Red, with two round black dots", de: Rot mit zwei runden schwarzen Punkten }
typical_traits: [true-bug, red-and-black, red, clustered, lime-tree, garden, spotted]
possible_traits: [beetle, black, facade, paving, daytime, many, shrub, flat, tandem, balcony,
  spring, oval, black-spots, flowers, round]
