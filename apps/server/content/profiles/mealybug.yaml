prior: { europe: 7, north_america: 16 }
names:
  en: [scale insect, mealy bug]
  de: [Wolllaus, Schildlaus, Schmierlaus, Schmierläuse]
caption: { en: White fluff or brown bumps, de: Weiße Watte oder braune Höcker }
typical_traits: [louse, white-fluff, white, houseplant, leaves, sticky-leaves, motionless]
possible_traits: [furry, brown, oval, clustered, shrub, flat, slow, round, dying-plants,
  potting-soil]
