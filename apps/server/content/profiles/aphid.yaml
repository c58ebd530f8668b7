prior: { europe: 13, north_america: 16 }
peak_months: [4, 5, 6, 7, 8, 9]
names:
  en: [greenfly, blackfly]
  de: [Blattläuse, grüne Läuse]
caption: { en: "Pear-shaped, in colonies on shoots", de: "Birnenförmig, in Kolonien an Trieben" }
typical_traits: [louse, green, leaves, flowers, sticky-leaves, curled-leaves, clustered]
possible_traits: [black, houseplant, vegetables, shrub, garden, balcony, yellow, white, many, ant,
  round, winged, motionless, shed-skins, red, orange, grey, pulses]
