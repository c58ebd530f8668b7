prior: { europe: 11, north_america: 14 }
names:
  en: [pill bug, roly poly, rolly polly, sow bug, sowbug, potato bug, slater, woodlice]
  de: [Assel, Asseln]
caption: { en: "Grey armour plates, many legs", de: "Graue Panzerplatten, viele Beine" }
typical_traits: [armoured, grey, many-legs, oval, damp, cellar, under-objects, rolls-up]
possible_traits: [dark, brown, black, flat, round, hard-shell, slow, garden, bathroom, balcony,
  potting-soil, compost, night, long-antennae, skirting, vegetables, firewood, houseplant,
  living-room, carpet, tan]
body_size_mm: [6, 18]
