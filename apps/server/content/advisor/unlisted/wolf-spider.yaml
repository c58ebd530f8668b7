name: { en: Wolf spider, de: Wolfspinne }
taxa: [Lycosidae, Hogna, Pardosa, Dolomedes]
advice:
  en: It is a stray hunter and not dangerous. Carry it outside in a glass.
  de: Sie hat sich verlaufen und ist ungefährlich. Setzen Sie sie mit einem Glas nach draußen.
profile:
  prior: { europe: 1.5, north_america: 8 }
  names:
    en: [wolf spider, fishing spider]
    de: [Wolfspinne]
  typical_traits: [spider, brown, large, fast, furry, striped, ground]
  possible_traits: [grey, cellar, garden, lawn, night, two-stripes, plump, eight-legs]
  body_size_mm: [8, 50]
  examples:
    en:
      - stout spider with lengthwise stripes running on the garage floor, babies riding on its back
      - its eyes shine in the flashlight on the lawn, drags an egg ball, has no web
      - "A big gray-brown spider with stripes down its head ran out in the garage, and when I swatted it hundreds of babies came off its back."
    de:
      - braune Spinne mit Längsstreifen trägt einen Kokon und ihre Jungen auf dem Rücken
