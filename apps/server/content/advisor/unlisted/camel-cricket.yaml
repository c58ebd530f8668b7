name: { en: Camel cricket, de: Gewächshausschrecke }
taxa: [Ceuthophilus, Diestrammena]
advice:
  en: It is harmless. Drying the cellar and sealing gaps keeps it out.
  de: Sie ist harmlos. Ein trockener Keller und dichte Fugen halten sie fern.
profile:
  prior: { europe: 0.3, north_america: 6 }
  names:
    en: [camel cricket, cave cricket, spider cricket, spricket]
    de: [Höhlenschrecke]
  typical_traits: [cricket, jumping, humped, long-legs, cellar, damp, long-antennae]
  possible_traits: [spider, brown, tan, mottled, large, night]
  body_size_mm: [13, 35]
  examples:
    en:
      - half spider half cricket in the basement, humped back, no wings, leaps right at you and makes no sound
      - "Our basement has things that look like a spider crossed with a shrimp, humpbacked and striped, and they jump right at you. They make no sound."
    de:
      - bucklige Schrecke mit Spinnenbeinen springt im feuchten Keller herum
