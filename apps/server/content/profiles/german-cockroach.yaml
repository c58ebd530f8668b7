prior: { europe: 20, north_america: 27 }
caption: { en: Two dark stripes behind the head, de: Zwei dunkle Streifen hinter dem Kopf }
typical_traits: [cockroach, tan, brown, two-stripes, long-antennae, fast, flees-light, kitchen,
  appliance, night, egg-case, pepper-specks, apartment-block]
possible_traits: [flat, oval, striped, winged, bathroom, pantry, drain, musty-smell, dark,
  heat-source, droppings, slender, black-spots, rubbish, eggs, black, beetle, bedroom, living-room,
  ceiling, pale-band, red-brown, daytime, single, tail-bristles]
body_size_mm: [4, 16]
dropping_size_mm: [0.5, 2]
