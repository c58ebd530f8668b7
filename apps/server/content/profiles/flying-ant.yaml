prior: { europe: 11, north_america: 12 }
peak_months: [5, 6, 7, 8, 9]
names:
  en: [winged ant, ants with wings]
  de: [Flugameise, geflügelte Ameise, Ameisen mit Flügeln]
caption: { en: "Winged, with a pinched waist", de: "Geflügelt, mit schmaler Taille" }
typical_traits: [ant, winged, flying, swarming, narrow-waist, black, many, summer]
possible_traits: [dark, brown, window, paving, garden, balcony, shed-wings, living-room, lawn, fly,
  skirting, red-brown, ceiling, bathroom, gnat, daytime, cellar, winter, yellow, kitchen, spring]
