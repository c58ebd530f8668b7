prior: { europe: 3, north_america: 5 }
names:
  en: [cricket]
caption: { en: "Thick jumping legs, chirps", de: "Kräftige Sprungbeine, zirpt" }
typical_traits: [cricket, chirping, jumping, night]
possible_traits: [tan, brown, long-antennae, cellar, heat-source, appliance, kitchen, leaf-legs,
  winged, black, noise]
