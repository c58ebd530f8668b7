prior: { europe: 24, north_america: 20 }
names:
  en: [soil gnat, plant gnat, sciarid]
caption: { en: "Black and slender, near pot plants", de: "Schwarz und schlank, an Topfpflanzen" }
typical_traits: [gnat, black, dark, flying, winged, houseplant, potting-soil]
possible_traits: [fly, mosquito, slender, long-legs, window, damp, living-room, swarming, grey,
  slow, many, larva, dying-plants, translucent, bedroom, kitchen, vegetables, bathroom, seeks-light]
