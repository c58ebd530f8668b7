name: { en: "Gopher, groundhog or chipmunk", de: "Taschenratte, Murmeltier oder Streifenhörnchen" }
taxa: [Thomomys, Geomys, Marmota, Tamias]
advice:
  en: Wire mesh under and around beds keeps it out. Ask a local wildlife service before trapping.
  de: >-
    Drahtgitter unter und um die Beete hält das Tier fern. Fragen Sie vor dem Fangen eine
    Wildtierberatung.
profile:
  prior: { europe: 0.1, north_america: 10 }
  names:
    en: [gopher, groundhog, woodchuck, chipmunk]
  typical_traits: [mammal, tunnels, holes, garden, lawn]
  possible_traits: [soil-heaps, roots, eaten-plants, vegetables, daytime, shed, striped, brown,
    ground, dying-plants]
  body_size_mm: [130, 600]
  hole_size_mm: [45, 300]
  examples:
    en:
      - fan shaped mounds with a plugged hole and whole plants pulled down from below
      - fat brown animal lives in a huge hole under the shed and eats the garden by day
      - little striped animal darts into clean holes by the retaining wall
    de:
      - gestreiftes Hörnchen gräbt Löcher an der Gartenmauer
