name: { en: Jumping spider, de: Springspinne }
taxa: [Salticidae, Phidippus, Salticus]
advice:
  en: It is harmless and hunts flies. Carry it outside in a glass if you prefer.
  de: Sie ist harmlos und jagt Fliegen. Setzen Sie sie bei Bedarf mit einem Glas nach draußen.
profile:
  prior: { europe: 2, north_america: 7 }
  names:
    en: [jumping spider, zebra spider]
    de: [Springspinne]
  typical_traits: [spider, jumping, furry, big-eyes, daytime, eight-legs]
  possible_traits: [black, black-and-white, striped, spotted, window, plump, green, metallic,
    facade, ceiling]
  body_size_mm: [4, 15]
  examples:
    en:
      - compact fuzzy spider with big front eyes that turns to look at me and hops
      - black spider with three white spots and green fangs, short legs, moves in jumps on the sill
    de:
      - kleine gestreifte Spinne hüpft an der sonnigen Fensterbank und schaut mich an
