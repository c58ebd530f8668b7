id: box-tree-moth
scientific_name: Cydalima perspectalis
taxa: [Cydalima perspectalis]
category: garden
verdict: act_soon
legal_status: general
min_size_mm: 5
max_size_mm: 40
name: { en: Box tree caterpillar, de: Buchsbaumzünsler }
aliases:
  en: [box tree moth, boxwood moth, box caterpillar]
  de: [Zünsler, Buchsbaumraupe]
search_terms:
  en: [box, boxwood, hedge, webbing, green caterpillar]
  de: [Buchs, Hecke, Gespinst, grüne Raupe, Kahlfraß]
tagline: { en: Strips box hedges, de: Frisst Buchs kahl }
summary:
  en: It can strip a box hedge in days. Pick the caterpillars off now.
  de: Er kann Buchs in Tagen kahl fressen. Sammeln Sie die Raupen jetzt ab.
appearance:
  en: A green caterpillar up to 40 mm long with black stripes, dots and head. The moth is usually white with a brown border.
  de: Grüne Raupe bis 40 mm mit schwarzen Streifen, Punkten und schwarzem Kopf. Der Falter ist meist weiß mit braunem Rand.
life_cycle:
  en: Young caterpillars winter between leaves and feed from March. Two or three generations follow until October.
  de: Junge Raupen überwintern zwischen Blättern und fressen ab März. Bis Oktober folgen zwei bis drei Generationen.
signs:
  en: Webs and green pellets deep in the bush, then beige, skeletonised leaves.
  de: Gespinste und grüne Kotkrümel im Inneren, später beige, bis auf die Rippen abgefressene Blätter.
control:
  en: Regular picking, rinsing and pruning keep it in check. Sparrows and tits help.
  de: Regelmäßiges Absammeln, Abspritzen und Schneiden hält ihn in Schach. Spatzen und Meisen helfen mit.
risk_to_people:
  en: It has no irritant hairs. Wear gloves, as box sap can irritate.
  de: Er hat keine Brennhaare. Tragen Sie Handschuhe, da Buchssaft reizen kann.
risk_to_pets:
  en: Box is poisonous, so do not let pets eat clippings or caterpillars.
  de: Buchs ist giftig. Lassen Sie Haustiere weder Schnittgut noch Raupen fressen.
cause:
  en: Moths fly in from nearby gardens, or eggs arrive on new plants.
  de: Falter fliegen aus Nachbargärten ein, oder Eier kommen mit neuen Pflanzen.
duration:
  en: Expect a new wave every 6–10 weeks in summer. Box regrows if its bark is intact.
  de: Im Sommer kommt alle 6–10 Wochen eine neue Welle. Bei heiler Rinde treibt Buchs wieder aus.
professional_help:
  en: Ask a gardener about long hedges or plants that are stripped repeatedly.
  de: Fragen Sie bei langen Hecken oder wiederholtem Kahlfraß einen Gartenbaubetrieb.
look_alikes:
  - pest_id: ermine-moth-caterpillar
    difference: { en: "Pale with black dots, on other shrubs", de: "Hell mit schwarzen Punkten, an anderen Sträuchern" }
  - pest_id: oak-processionary
    difference: { en: "Long white hairs, on oak; do not touch", de: "Lange weiße Haare, an Eichen; nicht berühren" }
immediate_steps:
  - id: pick-off-caterpillars
    title: { en: Pick off the caterpillars, de: Raupen absammeln }
    detail: { en: "Part the branches and repeat every few days.", de: "Biegen Sie die Zweige auseinander und wiederholen Sie das alle paar Tage." }
  - id: hose-out-bush
    title: { en: Hose out the bush, de: Busch ausspritzen }
    detail: { en: "Lay a sheet underneath and gather what a strong jet knocks down.", de: "Legen Sie eine Plane darunter und sammeln Sie ein, was der kräftige Strahl herausspült." }
  - id: cut-out-webbed-shoots
    title: { en: Cut out webbed shoots, de: Gespinste herausschneiden }
    detail: { en: "Seal them in a bag for the general waste, not the compost.", de: "Geben Sie sie im dichten Beutel in den Restmüll, nicht auf den Kompost." }
prevention_steps:
  - id: look-inside-from-march
    title: { en: Look inside from March, de: Ab März hineinschauen }
    detail: { en: "A weekly check finds them before the damage shows.", de: "Ein wöchentlicher Blick ins Innere zeigt sie, bevor Schäden auffallen." }
  - id: replace-weak-plants
    title: { en: Replace weak plants, de: Schwache Pflanzen ersetzen }
    detail: { en: "Japanese holly and privet clip well and are not attacked.", de: "Japanische Stechpalme und Liguster lassen sich gut formen und werden nicht befallen." }
follow_up:
  count_method: sighting
  check_days: [3, 7, 14, 28, 56, 70]
  clear_after_days: 56
  escalate_after_days: 70
  instruction:
    en: Count the live caterpillars in the same three parts of the hedge.
    de: Zählen Sie die lebenden Raupen an denselben drei Stellen der Hecke.
  next_step:
    en: Prune harder to open up the centre, and ask neighbours to check their box.
    de: Lichten Sie das Innere stärker aus und bitten Sie Nachbarn, ihren Buchs zu prüfen.
