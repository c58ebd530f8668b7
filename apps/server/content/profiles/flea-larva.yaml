prior: { europe: 2, north_america: 3 }
caption: { en: "Thin and see-through, in pet bedding", de: "Dünn und glasig, am Tierschlafplatz" }
typical_traits: [larva, translucent, wriggling, pet-bedding, pet, slender, white]
possible_traits: [legless, pepper-specks, carpet, bed, living-room, pet-scratching]
