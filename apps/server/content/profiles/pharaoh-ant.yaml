prior: { europe: 7, north_america: 7 }
caption: { en: "Amber-yellow, about 2 mm", de: "Bernsteingelb, etwa 2 mm" }
typical_traits: [ant, tan, yellow, kitchen, bathroom, apartment-block, all-year, trail, meat]
possible_traits: [translucent, orange, red-brown, red, gold, sweets, winter, appliance, heat-source,
  pantry, many, pet-food]
is_costly_to_miss: true
