speck:
  label: { en: Barely visible, de: Kaum sichtbar }
  en: >-
    microscopic, minuscule, miniscule, barely visible, barely see, hardly see, hardly visible,
    pinprick, pin prick, pinpoint, moving dots, moving specks, tiny dots, red dots, magnifying
    glass, full stop, almost invisible, super tiny, extremely small, extremely tiny, teeny, speck,
    specks, pinhead, dots that move, minute, need a magnifier, magnifier, pepper size, pepper sized,
    dust size, dust sized, teensy, itsy bitsy, dot sized, barely noticeable, naked eye, pin head,
    pin point, pin size
  de: >-
    mikroskopisch, kaum sichtbar, kaum zu sehen, kaum erkennbar, winzigste, rote Pünktchen, rote
    Punkte, winzige Punkte, staubkorngroß, klitzeklein, Pünktchen, Staubkorn, Lupe
  size_mm: [0.2, 1.8]
tiny:
  label: { en: Tiny, de: Winzig }
  en: >-
    tiny, very small, really small, itty bitty, mini, very little, tiny things, tiny flies, tiny
    black flies
  de: winzig, sehr klein, ganz klein, mini, Winzling
  size_mm: [0.3, 5]
small:
  label: { en: Small, de: Klein }
  en: small, little, smallish, wee
  de: klein, kleine, kleiner
  size_mm: [1.2, 14]
large:
  label: { en: Large, de: Groß }
  en: >-
    big, large, huge, giant, massive, enormous, gigantic, biggish, monster, whopping, hefty, big
    black ant, large black ant, huge black ant, giant wasp, huge wasp, massive wasp, enormous wasp
  de: >-
    groß, riesig, riesen, gigantisch, gewaltig, monströs, große, großer, großes, großen, großem,
    größer, größere, daumengroß, Riesenwespe, riesige Wespe, Monster, Riesenvieh
  size_mm: [11, 900]
under-2-mm:
  label: { en: Under 2 mm, de: Unter 2 mm }
  size_mm: [0.1, 2]
up-to-5-mm:
  label: { en: "2–5 mm", de: "2–5 mm" }
  size_mm: [2, 5]
up-to-10-mm:
  label: { en: "5–10 mm", de: "5–10 mm" }
  size_mm: [5, 10]
up-to-20-mm:
  label: { en: "1–2 cm", de: "1–2 cm" }
  size_mm: [10, 20]
up-to-50-mm:
  label: { en: "2–5 cm", de: "2–5 cm" }
  size_mm: [20, 50]
over-50-mm:
  label: { en: Over 5 cm, de: Über 5 cm }
  size_mm: [50, 900]
