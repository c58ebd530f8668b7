prior: { europe: 3, north_america: 7 }
caption: { en: Slim; dust as fine as talc, de: "Schlank, puderfeines Bohrmehl" }
typical_traits: [beetle, talc-dust, wood-dust, pinholes, hardwood, holes, timber]
possible_traits: [slender, brown, red-brown, furniture, new-building, window, oak]
hole_size_mm: [0.8, 2]
