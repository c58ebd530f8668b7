name: { en: Orb-weaver spider, de: Kreuzspinne oder andere Radnetzspinne }
taxa: [Araneus, Argiope, Neoscona]
advice:
  en: It is harmless and stays in its web. No treatment is needed.
  de: Sie ist harmlos und bleibt in ihrem Netz. Sie müssen nichts tun.
profile:
  prior: { europe: 3, north_america: 8 }
  names:
    en: [orb weaver, garden spider, cross spider]
    de: [Kreuzspinne, Wespenspinne, Radnetzspinne]
  typical_traits: [spider, orb-web, spider-web, garden, plump, eight-legs]
  possible_traits: [orange, brown, yellow-and-black, striped, window, balcony, round, autumn, large,
    mottled, spotted, eaves]
  body_size_mm: [7, 30]
  examples:
    en:
      - fat spider with a white cross sits in the middle of a big wheel shaped web by the door
      - large yellow and black spider with a zigzag in its web among the tomatoes
      - rebuilds a huge round web across the porch every evening
    de:
      - dicke Spinne mit weißem Kreuz sitzt mitten im runden Netz vor dem Fenster
