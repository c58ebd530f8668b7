prior: { europe: 6, north_america: 5 }
names:
  en: [thunder fly, thunderbug]
  de: [Gewitterfliege]
caption: { en: "Thin slivers, silvery leaf patches", de: "Dünne Striche, silbrige Blattflecken" }
typical_traits: [slender, silvered-leaves, houseplant, leaves]
possible_traits: [black, yellow, white, tan, pepper-specks, black-spots, flowers, flying, summer,
  winged, curled-leaves, vegetables, skin, larva]
