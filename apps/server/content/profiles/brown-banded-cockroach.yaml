prior: { europe: 2, north_america: 4 }
caption: { en: Two pale bands across the body, de: Zwei helle Querbinden }
typical_traits: [cockroach, pale-band, striped, tan, brown, appliance, living-room]
possible_traits: [bedroom, dry, egg-case, fast, night, long-antennae, ceiling, furniture, winged,
  kitchen, flees-light, wardrobe, dark]
body_size_mm: [4, 14]
