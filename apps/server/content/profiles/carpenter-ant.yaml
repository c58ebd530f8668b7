prior: { europe: 3, north_america: 24 }
peak_months: [3, 4, 5, 6, 7, 8, 9]
names:
  en: [big black ant, large black ant, huge black ant]
caption: { en: Very large and dark, de: Sehr groß und dunkel }
typical_traits: [ant, large, black, timber, shavings]
possible_traits: [dark, wood-dust, damp, wall-cavity, kitchen, bathroom, night, winged,
  red-and-black, hollow-wood, scratching, window, balcony, shrub, attic, narrow-waist, flying,
  firewood, trail, insulation, spring, red-brown, shed, plump, tunnels, ceiling, single, bedroom,
  winter, brown, noise]
