prior: { europe: 1.5, north_america: 18 }
names:
  en: [palmetto bug]
caption: { en: "Very large, red-brown, winged", de: "Sehr groß, rotbraun, geflügelt" }
typical_traits: [cockroach, large, red-brown, long-antennae, fast, drain, winged, night]
possible_traits: [brown, flying, bathroom, cellar, kitchen, shiny, damp, flat, egg-case,
  flees-light, garden, heat-source, ceiling, oval, dark, droppings, living-room, balcony, yellow,
  single, bedroom, beetle]
body_size_mm: [22, 52]
