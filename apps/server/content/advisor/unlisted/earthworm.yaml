name: { en: Earthworm or flatworm, de: Regenwurm oder Plattwurm }
taxa: [Lumbricus, Bipalium, Gordius]
advice:
  en: It strayed in from wet ground and does no harm indoors.
  de: Er kommt aus nassem Boden und schadet im Haus nicht.
profile:
  prior: { europe: 1, north_america: 4 }
  names:
    en: [earthworm, hammerhead worm, horsehair worm, flatworm]
    de: [Regenwurm, Plattwurm]
  typical_traits: [larva, legless, slender, damp, wriggling]
  possible_traits: [slime, paving, red, brown, potting-soil, garden, standing-water, bathroom]
  body_size_mm: [40, 300]
  examples:
    en:
      - long slimy pink worms on the patio after heavy rain
      - worm as thin as a hair and as long as my hand tying itself in knots in a puddle
    de:
      - lange rosa Würmer liegen nach dem Regen auf der Terrasse
