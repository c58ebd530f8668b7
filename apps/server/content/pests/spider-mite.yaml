id: spider-mite
scientific_name: Tetranychus urticae
taxa: [Tetranychus urticae, Tetranychus, Panonychus, Oligonychus]
category: garden
verdict: act_soon
legal_status: general
min_size_mm: 0.3
max_size_mm: 0.6
name: { en: Spider mite, de: Spinnmilbe }
aliases:
  en: [two-spotted spider mite, red spider mite]
  de: [Gemeine Spinnmilbe, Rote Spinne]
search_terms:
  en: [fine webs, speckled leaves, houseplant, greenhouse]
  de: [feine Gespinste, gesprenkelte Blätter, Zimmerpflanze, Gewächshaus]
tagline: { en: Thrives in dry air, de: Liebt trockene Luft }
summary:
  en: It drains leaves quickly. Isolate and rinse the plant.
  de: Sie saugt Blätter rasch aus. Isolieren und duschen Sie die Pflanze.
appearance:
  en: Specks of about 0.5 mm under leaves, yellow-green with two dark spots, or orange-red in autumn.
  de: Pünktchen von etwa 0,5 mm unter den Blättern, gelbgrün mit zwei dunklen Flecken, im Herbst orangerot.
life_cycle:
  en: In warm, dry air a generation takes only 1–2 weeks. Females winter in cracks and plant debris.
  de: In warmer, trockener Luft dauert eine Generation nur 1–2 Wochen. Die Weibchen überwintern in Ritzen und Pflanzenresten.
signs:
  en: Fine pale speckling, then bronzed leaves and delicate webs between the stalks.
  de: Feine helle Sprenkel, später bronzefarbene Blätter und zarte Gespinste in den Blattachseln.
control:
  en: Repeated rinsing and moister air break the cycle. Predatory mites clear up the rest.
  de: Wiederholtes Abbrausen und feuchtere Luft unterbrechen den Kreislauf. Raubmilben erledigen den Rest.
risk_to_people:
  en: They do not bite. Washed vegetables are fine to eat.
  de: Sie beißen nicht. Gewaschenes Gemüse können Sie essen.
risk_to_pets:
  en: None. They live only on plants.
  de: Keine. Sie leben nur auf Pflanzen.
cause:
  en: Heating air, hot windows and thirsty plants. They often arrive on a new plant.
  de: Heizungsluft, heiße Fenster und durstige Pflanzen. Oft kommen sie mit einem Neukauf.
duration:
  en: About 3–4 weeks. Speckled leaves stay marked, so judge by new growth.
  de: Etwa 3–4 Wochen. Gesprenkelte Blätter bleiben so, achten Sie auf den Neuaustrieb.
professional_help:
  en: Ask a nursery if a greenhouse or a valued plant is no better after six weeks.
  de: Fragen Sie eine Gärtnerei, wenn Gewächshaus oder wertvolle Pflanzen nach sechs Wochen nicht besser aussehen.
look_alikes:
  - pest_id: thrips
    difference: { en: "Silvery patches and black specks, no webs", de: "Silbrige Flecken, schwarze Punkte, kein Gespinst" }
  - pest_id: aphid
    difference: { en: "Larger, on shoots, leaves sticky", de: "Größer, an Trieben, Blätter kleben" }
  - pest_id: clover-mite
    difference: { en: Red dots on walls and sills, de: Rote Punkte auf Mauern und Fensterbänken }
immediate_steps:
  - id: isolate-plant
    title: { en: Isolate the plant, de: Pflanze isolieren }
    detail: { en: "Cut off heavily webbed leaves and check its neighbours.", de: "Schneiden Sie stark versponnene Blätter ab und prüfen Sie die Nachbarpflanzen." }
  - id: shower-leaves
    title: { en: Shower the leaves, de: Blätter abbrausen }
    detail: { en: "Rinse the undersides with lukewarm water every 3–4 days for three weeks.", de: "Spülen Sie die Unterseiten drei Wochen lang alle 3–4 Tage lauwarm ab." }
  - id: raise-humidity
    title: { en: Raise the humidity, de: Luftfeuchte erhöhen }
    detail: { en: "Cover a leafy plant with a clear bag for a week, out of the sun, and watch for mould.", de: "Stülpen Sie für eine Woche eine klare Tüte über die Blattpflanze, ohne Sonne, und achten Sie auf Schimmel." }
prevention_steps:
  - id: move-away-from-radiators
    title: { en: Move away from radiators, de: Von der Heizung abrücken }
    detail: { en: "Choose a cooler spot and water evenly.", de: "Wählen Sie einen kühleren Platz und gießen Sie gleichmäßig." }
  - id: quarantine-new-plants
    title: { en: Quarantine new plants, de: Neue Pflanzen separat stellen }
    detail: { en: "Keep them apart for two weeks and check under the leaves.", de: "Halten Sie zwei Wochen Abstand und prüfen Sie die Blattunterseiten." }
follow_up:
  count_method: sighting
  check_days: [4, 7, 14, 21, 28, 42]
  clear_after_days: 21
  escalate_after_days: 42
  instruction:
    en: Tap three leaves over white paper and count the moving specks.
    de: Klopfen Sie drei Blätter über weißem Papier ab und zählen Sie die laufenden Pünktchen.
  next_step:
    en: Release predatory mites at 20 °C or more, or part with the worst plant.
    de: Setzen Sie ab 20 °C Raubmilben aus oder trennen Sie sich von der am stärksten befallenen Pflanze.
