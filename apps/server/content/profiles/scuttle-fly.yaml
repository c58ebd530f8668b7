prior: { europe: 2, north_america: 7 }
names:
  en: [phorid, phorid fly, coffin fly]
caption: { en: "Humped, runs in jerks", de: "Bucklig, läuft ruckartig" }
typical_traits: [gnat, humped, jerky, drain, winged]
possible_traits: [fly, fast, brown, black, tan, flying, bathroom, kitchen, rubbish, meat, cellar,
  dark, window, living-room]
