prior: { europe: 22, north_america: 5 }
peak_months: [6, 7, 8, 9]
names:
  en: [wood roach, wood cockroach]
  de: [Waldschabe]
caption: { en: "Plain amber, no stripes, flies", de: "Einfarbig bernstein, ohne Streifen, fliegt" }
typical_traits: [cockroach, tan, flying, winged, daytime, balcony, window, seeks-light,
  long-antennae, woods, garden, single]
possible_traits: [brown, translucent, fast, flat, oval, living-room, ceiling, kitchen, shrub,
  slender, summer, gold, night, firewood, spring]
