name: { en: Rabbit or deer, de: Kaninchen oder Reh }
taxa: [Sylvilagus, Oryctolagus, Odocoileus, Capreolus]
advice:
  en: A fence or tree guard is the only lasting protection.
  de: Dauerhaft schützt nur ein Zaun oder ein Stammschutz.
profile:
  prior: { europe: 2, north_america: 6 }
  names:
    en: [rabbits]
    de: [Wildkaninchen, Reh]
  typical_traits: [mammal, eaten-plants, garden]
  possible_traits: [vegetables, flowers, shrub, droppings, lawn, night, gnawing]
  body_size_mm: [350, 1500]
  dropping_size_mm: [7, 16]
  examples:
    en:
      - stems clipped off at a clean angle and round pea sized droppings on the lawn
      - tops of all the hostas and shrubs torn off overnight up to chest height, hoof prints in the bed
    de:
      - Rosenknospen über Nacht abgebissen, Hufabdrücke und runde Kügelchen im Beet
