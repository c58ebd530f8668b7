id: harlequin-ladybird
scientific_name: Harmonia axyridis
taxa: [Harmonia axyridis]
category: garden
verdict: nuisance
legal_status: general
min_size_mm: 5
max_size_mm: 8
name: { en: Harlequin ladybird, de: Asiatischer Marienkäfer }
aliases:
  en: [Asian lady beetle, multicolored Asian lady beetle, ladybug, Halloween beetle]
  de: [Harlekin-Marienkäfer, Marienkäfer, Vielfarbiger Marienkäfer]
search_terms:
  en: [window frame, autumn, cluster, spots, yellow stains]
  de: [Fensterrahmen, Herbst, Ansammlung, Punkte, gelbe Flecken]
tagline: { en: Gathers in autumn, de: Kommt im Herbst }
summary:
  en: Only here for the winter. Brush them out gently.
  de: Will nur überwintern. Kehren Sie die Käfer sanft hinaus.
appearance:
  en: A glossy dome of 5–8 mm, orange with up to 21 spots or black with red ones. Pale forms have a black M behind the head.
  de: Eine glänzende Halbkugel von 5–8 mm, orange mit bis zu 21 Punkten oder schwarz mit roten. Helle Tiere tragen ein schwarzes M hinter dem Kopf.
life_cycle:
  en: Beetles and their spiny larvae eat aphids outdoors. The adults hibernate in groups and do not breed indoors.
  de: Die Käfer und ihre stacheligen Larven fressen draußen Blattläuse. Sie überwintern in Gruppen und vermehren sich im Haus nicht.
signs:
  en: Swarms on pale, sunny walls in October, and clusters in window frames.
  de: Schwärme an hellen, sonnigen Wänden im Oktober und Trauben in Fensterrahmen.
control:
  en: Move them out and seal the frames. Crushing leaves yellow stains, and sprays leave dead beetles that feed carpet beetles.
  de: Bringen Sie sie hinaus und dichten Sie die Rahmen ab. Zerdrücken macht gelbe Flecken, und nach Sprays ernähren die toten Tiere Teppichkäfer.
risk_to_people:
  en: They may nip, and large numbers occasionally cause an allergy.
  de: Sie zwicken manchmal, und große Mengen lösen gelegentlich eine Allergie aus.
risk_to_pets:
  en: Eating many can irritate a dog's mouth. Ask a vet if drooling lasts.
  de: Viele gefressene Käfer können das Maul eines Hundes reizen. Fragen Sie bei anhaltendem Speicheln den Tierarzt.
cause:
  en: They seek frost-free crevices and follow each other's scent.
  de: Sie suchen frostfreie Spalten und folgen dem Duft ihrer Artgenossen.
duration:
  en: They arrive over 2–3 weeks in autumn and leave in spring.
  de: Sie kommen im Herbst binnen 2–3 Wochen und gehen im Frühjahr.
professional_help:
  en: If thousands get in every year, have the windows and eaves checked for gaps.
  de: Kommen jedes Jahr Tausende, lassen Sie Fenster und Dachrand auf Spalten prüfen.
look_alikes:
  - pest_id: varied-carpet-beetle
    difference: { en: "Half the size, matt and mottled", de: "Halb so groß, matt und gescheckt" }
immediate_steps:
  - id: collect-beetles
    title: { en: Brush them into a box, de: In eine Schachtel kehren }
    detail: { en: "Use a soft brush and take them to a shed or woodpile.", de: "Nehmen Sie einen weichen Besen und bringen Sie sie zu Schuppen oder Holzstapel." }
  - id: wash-frames
    title: { en: Wash the frames, de: Rahmen abwaschen }
    detail: { en: "Soapy water removes stains and the scent that draws others.", de: "Spülwasser entfernt Flecken und den Duft, der weitere anlockt." }
prevention_steps:
  - id: fit-screens
    title: { en: Fit screens by September, de: Bis September Gitter anbringen }
    detail: { en: "Begin on the sunny side of the house.", de: "Beginnen Sie auf der Sonnenseite des Hauses." }
  - id: seal-frames
    title: { en: Renew window seals, de: Fensterdichtungen erneuern }
    detail: { en: "They squeeze through gaps of 3 mm.", de: "Die Käfer passen durch Spalten von 3 mm." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 56]
  clear_after_days: 21
  escalate_after_days: 56
  instruction:
    en: Count the ladybirds you removed this week.
    de: Zählen Sie die Marienkäfer, die Sie diese Woche entfernt haben.
  next_step:
    en: Check the shutter box and window vents on the sunny side.
    de: Prüfen Sie Rollladenkasten und Fensterlüfter auf der Sonnenseite.
