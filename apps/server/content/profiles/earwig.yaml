prior: { europe: 6, north_america: 13 }
peak_months: [5, 6, 7, 8, 9, 10]
names:
  en: [pincher bug, pincer bug]
  de: [Ohrenkneifer, Ohrenzwicker]
caption: { en: Pincers at the rear, de: Zangen am Hinterleib }
typical_traits: [pincers, brown, red-brown, slender, under-objects]
possible_traits: [dark, shiny, garden, damp, flowers, balcony, bathroom, night, fast, eaten-plants,
  vegetables, long-antennae, cellar, flat, black, kitchen, leaves, holes, tail-bristles, fruit,
  potting-soil, houseplant, summer, bed, living-room, tan]
body_size_mm: [10, 22]
