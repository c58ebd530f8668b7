prior: { europe: 4, north_america: 6 }
peak_months: [4, 5, 6, 7, 8, 9, 10]
names:
  en: [daddy long legs, daddy longlegs, mosquito hawk, mosquito eater, giant mosquito, huge
    mosquito]
  de: [Riesenmücke]
caption: { en: "Like a giant, clumsy mosquito", de: "Wie eine riesige, ungelenke Mücke" }
typical_traits: [mosquito, long-legs, large, flying, winged]
possible_traits: [fly, slow, slender, seeks-light, lawn, ceiling, window, brown, grey, night,
  autumn, garden, bedroom, larva, legless, gnat, balcony, spring]
body_size_mm: [15, 55]
