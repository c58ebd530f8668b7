prior: { europe: 1, north_america: 3 }
caption: { en: "Red-brown, climbs indoor walls", de: "Rotbraun, klettert an Innenwänden" }
typical_traits: [tick, pet, red-brown, ceiling, eight-legs, south-trip]
possible_traits: [brown, attached, pet-bedding, skirting, many, flat, living-room, grey]
body_size_mm: [2, 12]
