prior: { europe: 3, north_america: 1 }
peak_months: [3, 4, 5, 6, 7, 8, 9]
names:
  de: [Holzbiene]
caption: { en: "All black, with violet wings", de: "Ganz schwarz, mit violetten Flügeln" }
typical_traits: [bee, black, blue, large, buzzing, flying, winged]
possible_traits: [shiny, metallic, timber, flowers, plump, garden, holes, wood-dust, balcony,
  single, furry]
hole_size_mm: [9, 15]
