prior: { europe: 10, north_america: 14 }
peak_months: [4, 5, 6, 7, 8]
names:
  en: [bee swarm, swarm of bees]
  de: [Bienenschwarm]
caption: { en: "Brown and furry, often in a cluster", de: "Braun und pelzig, oft als Traube" }
typical_traits: [bee, swarming, clustered, furry, brown, pollen, flying, winged, buzzing, flowers,
  shrub]
possible_traits: [tan, gold, striped, garden, nest, wall-cavity, attic, yellow-and-black, sting,
  balcony, open-comb, standing-water, many, daytime, eaves, yellow, paper-nest, holes]
