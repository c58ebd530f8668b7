prior: { europe: 5, north_america: 2 }
peak_months: [6, 7, 8]
names:
  en: [old house borer]
caption: { en: Oval holes in roof timber, de: Ovale Löcher im Dachholz }
typical_traits: [beetle, oval-holes, softwood, timber, attic, wood-noise, wood-dust, holes]
possible_traits: [long-antennae, black, dark, grey, brown, hollow-wood, larva, scratching, flat,
  summer, noise]
hole_size_mm: [5, 10]
is_costly_to_miss: true
