prior: { europe: 2, north_america: 2 }
peak_months: [4, 5, 6, 7, 8, 9]
names:
  en: [swallow nest, swallows]
  de: [Schwalbe, Schwalbennest]
caption: { en: Mud nest under the eaves, de: Lehmnest unter dem Dachvorsprung }
typical_traits: [bird, birds-nearby, mud-nest, eaves, nest]
possible_traits: [mud-plugs, facade, droppings, flying, shed, black-and-white, spring, balcony]
