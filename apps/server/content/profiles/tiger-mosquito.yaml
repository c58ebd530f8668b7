prior: { europe: 6, north_america: 6 }
peak_months: [5, 6, 7, 8, 9, 10]
names:
  de: [Tigermücke]
caption: { en: "Small, black with a white line", de: "Klein, schwarz mit weißer Linie" }
typical_traits: [mosquito, black-and-white, striped, daytime, bites, flying, winged, black]
possible_traits: [garden, balcony, standing-water, ankle-bites, sting, itching, gnat, white]
