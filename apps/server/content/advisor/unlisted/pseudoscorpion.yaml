name: { en: Pseudoscorpion, de: Bücherskorpion }
taxa: [Pseudoscorpiones, Chelifer]
advice:
  en: It is harmless and eats mites and booklice.
  de: Er ist harmlos und frisst Milben und Staubläuse.
profile:
  prior: { europe: 1.5, north_america: 3 }
  names:
    en: [pseudoscorpion, book scorpion]
    de: [Bücherskorpion, Pseudoskorpion]
  typical_traits: [pincers, flat, red-brown, eight-legs]
  possible_traits: [tick, brown, paper, bathroom, single, tapered, spider]
  body_size_mm: [2, 5]
  examples:
    en:
      - like a tick with two long crab claws in front, walks backwards
      - tiny scorpion without a tail on the bathroom wall
    de:
      - winziges Tier mit Scheren wie ein Skorpion, aber ohne Schwanz
