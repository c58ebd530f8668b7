prior: { europe: 6, north_america: 4 }
names:
  en: [head lice, nits]
  de: [Kopfläuse]
caption: { en: Lives in scalp hair, de: Lebt im Kopfhaar }
typical_traits: [louse, scalp, nits, itching]
possible_traits: [tan, grey, brown, translucent, bites, bed, flat, slender, skin, white, eggs]
