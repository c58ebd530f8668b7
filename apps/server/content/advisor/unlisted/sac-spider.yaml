name: { en: Sac spider or woodlouse spider, de: Dornfinger oder Sechsaugenspinne }
taxa: [Cheiracanthium, Dysdera]
advice:
  en: It can nip when squeezed but is not dangerous. Move it with a glass, not your hand.
  de: >-
    Sie kann zwicken, wenn man sie drückt, ist aber ungefährlich. Nehmen Sie ein Glas, nicht die
    Hand.
profile:
  prior: { europe: 1, north_america: 6 }
  names:
    en: [sac spider, woodlouse spider]
    de: [Dornfinger]
  typical_traits: [spider, yellow, tan, night]
  possible_traits: [ceiling, translucent, red, orange, green, white, bites, under-objects, cellar,
    eight-legs]
  body_size_mm: [5, 16]
  examples:
    en:
      - pale yellowish spider with dark feet in a little silk pouch where the wall meets the ceiling
      - spider with a dark red front, a beige rear and huge fangs under a board
      - "Pale yellowish green spiders with dark feet wander the walls at night and make little white silk pouches along the ceiling edge."
    de:
      - gelbgrüne Spinne mit orangem Kopf und großen Kieferklauen
