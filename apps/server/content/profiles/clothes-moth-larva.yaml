prior: { europe: 8, north_america: 4 }
caption: { en: Smooth cream grub in wool, de: Glatte helle Raupe in Wolle }
typical_traits: [larva, white, dark-head, wool, wardrobe, carpet, silk, fabric-damage, holes]
possible_traits: [bedroom, skirting, larval-cases, slow, living-room, rice-shaped, wriggling]
body_size_mm: [2, 11]
