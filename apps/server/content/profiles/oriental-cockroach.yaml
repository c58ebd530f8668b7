prior: { europe: 5, north_america: 10 }
caption: { en: "Nearly black, stubby wings", de: "Fast schwarz, Stummelflügel" }
typical_traits: [cockroach, black, dark, shiny, cellar, drain, damp, night, long-antennae]
possible_traits: [large, brown, slow, bathroom, kitchen, flat, oval, flees-light, egg-case, beetle,
  rubbish, musty-smell, fast, garden, armoured, paving, summer, red-brown, under-objects]
