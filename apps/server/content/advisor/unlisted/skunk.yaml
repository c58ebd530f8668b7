name: { en: Skunk or opossum, de: Stinktier oder Opossum }
taxa: [Mephitis, Didelphis]
advice:
  en: >-
    Keep your distance, bring pet food in and secure the bins. A wildlife service can help it move
    on.
  de: >-
    Halten Sie Abstand, holen Sie Tierfutter herein und sichern Sie die Tonnen. Eine
    Wildtierberatung hilft weiter.
profile:
  prior: { europe: 0.1, north_america: 6 }
  names:
    en: [skunk, opossum, possum, armadillo]
  typical_traits: [mammal, night, lawn, raided, garden]
  possible_traits: [black-and-white, holes, balcony, droppings, twisted-droppings, rubbish,
    pet-food, bare-tail, smells-crushed, grey]
  body_size_mm: [300, 600]
  examples:
    en:
      - shallow cone shaped holes all over the lawn each morning and a strong musky smell under the deck
      - grey animal with a white pointed face and naked tail eats the cat food on the porch at night
    de:
      - schwarz-weißes Tier wohnt unter der Veranda und stinkt furchtbar
