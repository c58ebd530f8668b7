id: springtail
scientific_name: Collembola
taxa: [Collembola, Entomobryidae, Isotomidae, Hypogastruridae, Folsomia, Entomobrya, Willowsia]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 1
max_size_mm: 3
name: { en: Springtail, de: Springschwanz }
aliases:
  en: [snow flea, collembola]
  de: [Collembole, Schneefloh]
search_terms:
  en: [jumping, potting soil, shower, watering, tiny]
  de: [springt, Blumenerde, Dusche, Gießen, winzig]
tagline: { en: "Jumps, never bites", de: "Springt, beißt nie" }
summary:
  en: Harmless. A sign of wet soil or a damp corner.
  de: Harmlos. Ein Zeichen für nasse Erde oder eine feuchte Ecke.
appearance:
  en: Soft, wingless and 1–3 mm long, usually white or grey. It flicks itself away with a fork under its body.
  de: Weich, flügellos, 1–3 mm lang, meist weiß oder grau. Mit einer Sprunggabel am Bauch schnellt er davon.
life_cycle:
  en: A generation takes a few weeks in moist soil. In dry air they die quickly.
  de: In feuchter Erde dauert eine Generation wenige Wochen. An trockener Luft sterben sie rasch.
signs:
  en: Specks hopping on the soil when you water, or floating in the saucer.
  de: Pünktchen hüpfen beim Gießen auf der Erde oder treiben im Untersetzer.
control:
  en: No treatment is needed. They eat fungi and dead plant matter, and vanish as things dry.
  de: Eine Bekämpfung ist nicht nötig. Sie fressen Pilze und Pflanzenreste und verschwinden, sobald es trockener wird.
risk_to_people:
  en: None. They cannot bite or live on skin.
  de: Keine. Sie können weder beißen noch auf der Haut leben.
risk_to_pets:
  en: None. They are even kept as cleaners in terrariums.
  de: Keine. In Terrarien hält man sie sogar als Putztrupp.
cause:
  en: Overwatered pots, wet grout, or damp mulch by the door.
  de: Zu nasse Töpfe, feuchte Fugen oder nasser Mulch an der Tür.
duration:
  en: Mostly gone after 1–3 drier weeks.
  de: Nach 1–3 trockeneren Wochen meist verschwunden.
professional_help:
  en: Only if they keep coming from a wall or floor, which can mean a leak.
  de: Nur wenn sie dauerhaft aus Wand oder Boden kommen, was auf ein Leck deuten kann.
look_alikes:
  - pest_id: cat-flea
    difference: { en: "Hard and dark, and bites ankles", de: "Hart und dunkel, sticht an den Knöcheln" }
  - pest_id: booklouse
    difference: { en: "Large head, runs but does not jump", de: "Großer Kopf, läuft statt zu springen" }
  - pest_id: thrips
    difference: { en: "On leaves, with silvery patches", de: "Auf Blättern, mit silbrigen Flecken" }
immediate_steps:
  - id: let-it-dry
    title: { en: Let it dry, de: Abtrocknen lassen }
    detail: { en: "Water only when the top 2 cm of soil are dry, and air the bathroom.", de: "Gießen Sie erst, wenn die oberen 2 cm Erde trocken sind, und lüften Sie das Bad." }
prevention_steps:
  - id: empty-saucers
    title: { en: Empty the saucers, de: Untersetzer leeren }
    detail: { en: "Pour off standing water half an hour after watering.", de: "Schütten Sie stehendes Wasser eine halbe Stunde nach dem Gießen weg." }
