prior: { europe: 14, north_america: 9 }
peak_months: [5, 6, 7, 8, 9, 10]
names:
  en: [mosquito]
  de: [Stechmücke, Gelse]
caption: { en: "Brown, with plain legs", de: "Braun, Beine ohne Ringe" }
typical_traits: [mosquito, flying, winged, whining, bites, night, standing-water, bedroom, itching]
possible_traits: [gnat, brown, grey, long-legs, slender, buzzing, garden, balcony, cellar, ceiling,
  blood, snout, sting, swarming, bed, tan, larva, eggs]
