prior: { europe: 3, north_america: 4 }
peak_months: [5, 6, 7, 8, 9]
names:
  en: [flower fly]
caption: { en: "Hangs in the air, huge eyes", de: "Steht in der Luft, riesige Augen" }
typical_traits: [fly, hovering, yellow-and-black, flying, winged, flowers, big-eyes, striped]
possible_traits: [wasp, bee, garden, balcony, yellow, window, daytime, larva]
