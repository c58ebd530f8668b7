name: { en: Garden centipede, de: Steinläufer }
taxa: [Lithobius, Geophilus, Scolopendra]
advice:
  en: It is a useful hunter that dries out indoors. Move it outside with a glass.
  de: Er ist ein nützlicher Jäger und vertrocknet im Haus. Setzen Sie ihn mit einem Glas hinaus.
profile:
  prior: { europe: 1.5, north_america: 3 }
  names:
    en: [stone centipede]
    de: [Steinläufer, Erdläufer]
  typical_traits: [centipede, many-legs, flat, red-brown, fast, under-objects]
  possible_traits: [orange, slender, damp, cellar, potting-soil, garden, wriggling]
  body_size_mm: [18, 70]
  examples:
    en:
      - flat chestnut thing with short legs all along, snakes away quickly when I lift a stone
    de:
      - flacher rotbrauner Hundertfüßer mit kurzen Beinen schlängelt sich unter dem Topf hervor
