prior: { europe: 9, north_america: 7 }
peak_months: [3, 4, 5, 6, 7, 8, 9]
names:
  de: [Hummelnest]
caption: { en: Round and densely furry, de: Rundlich und dicht pelzig }
typical_traits: [bee, furry, plump, buzzing, flying, winged, ground, nest, flowers]
possible_traits: [round, large, yellow-and-black, black, striped, white, garden, shed, pollen, lawn,
  wall-cavity, compost, orange, insulation, sting, yellow, balcony]
