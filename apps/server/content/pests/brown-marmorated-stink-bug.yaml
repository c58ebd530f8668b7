id: brown-marmorated-stink-bug
scientific_name: Halyomorpha halys
taxa: [Halyomorpha halys]
category: garden
verdict: nuisance
legal_status: general
min_size_mm: 12
max_size_mm: 17
name: { en: Marmorated stink bug, de: Marmorierte Baumwanze }
aliases:
  en: [brown marmorated stink bug, stink bug, BMSB]
  de: [Stinkwanze, Stinkkäfer]
search_terms:
  en: [autumn, curtains, shield, smell, window frame]
  de: [Herbst, Vorhang, Schild, Gestank, Fensterrahmen]
tagline: { en: A winter lodger, de: Sucht Winterquartier }
summary:
  en: Only shelters indoors. Do not crush it.
  de: Sucht im Haus nur Schutz. Zerdrücken Sie sie nicht.
appearance:
  en: A mottled brown shield, 12–17 mm long, with white bands on the antennae and a chequered edge. There is no spine on the belly.
  de: Ein braun marmorierter Schild von 12–17 mm mit weißen Binden an den Fühlern und gescheckten Seiten. Am Bauch trägt sie keinen Dorn.
life_cycle:
  en: It breeds outdoors in summer and sucks on fruit. Adults spend the winter in crevices without breeding.
  de: Sie vermehrt sich im Sommer draußen und saugt an Früchten. Erwachsene Tiere überwintern in Spalten, ohne Eier zu legen.
signs:
  en: Groups on sunny walls in autumn, loud buzzing at lamps and dimpled fruit in the garden.
  de: Gruppen an sonnigen Wänden im Herbst, lautes Brummen an Lampen und eingedellte Früchte im Garten.
control:
  en: Collect them and close their way in. Sprays do not stop new arrivals.
  de: Sammeln Sie die Tiere ein und schließen Sie die Zugänge. Sprays halten Neuankömmlinge nicht auf.
risk_to_people:
  en: They do not bite. Their smelly secretion can irritate the eyes.
  de: Sie stechen nicht. Ihr stinkendes Sekret kann die Augen reizen.
risk_to_pets:
  en: A pet that chews one may drool or vomit briefly.
  de: Ein Haustier, das eine zerkaut, speichelt oder erbricht manchmal kurz.
cause:
  en: Cool nights send them looking for dry gaps in warm walls.
  de: Kühle Nächte treiben sie in trockene Spalten warmer Fassaden.
duration:
  en: They arrive from September to November and leave in spring.
  de: Sie kommen von September bis November und gehen im Frühjahr.
professional_help:
  en: If hundreds get in each year, have the window frames and cladding sealed, after a check for bats and birds.
  de: Kommen jedes Jahr Hunderte, lassen Sie Fensterrahmen und Verkleidung auf Fledermäuse und Vögel prüfen und dann abdichten.
look_alikes:
  - pest_id: mottled-shieldbug
    difference: { en: "Belly spine and a dotted wing tip", de: "Dorn am Bauch, gepunktete Flügelspitze" }
  - pest_id: western-conifer-seed-bug
    difference: { en: "Slimmer, with flared hind legs", de: "Schlanker, mit verbreiterten Hinterbeinen" }
  - pest_id: green-shieldbug
    difference: { en: "Plain, without white antenna bands", de: "Einfarbig, ohne weiße Fühlerbinden" }
immediate_steps:
  - id: collect-bugs
    title: { en: Catch them in a jar, de: Mit einem Glas fangen }
    detail: { en: "Hold it underneath, as they drop when disturbed.", de: "Halten Sie es darunter, denn bei Störung lassen sie sich fallen." }
  - id: check-curtains
    title: { en: Check curtains and laundry, de: Vorhänge und Wäsche prüfen }
    detail: { en: "Shake out washing before you bring it in.", de: "Schütteln Sie Wäsche aus, bevor Sie sie hereinholen." }
prevention_steps:
  - id: fit-screens
    title: { en: Fit screens by August, de: Bis August Gitter anbringen }
    detail: { en: "South and west windows matter most.", de: "Am wichtigsten sind Fenster nach Süden und Westen." }
  - id: seal-frames
    title: { en: Renew window seals, de: Fensterdichtungen erneuern }
    detail: { en: "Close gaps around cables too, if nothing is nesting there.", de: "Schließen Sie auch Spalten an Kabeln, sofern dort nichts nistet." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 56]
  clear_after_days: 21
  escalate_after_days: 56
  instruction:
    en: Count the bugs you collected indoors this week.
    de: Zählen Sie die Wanzen, die Sie diese Woche drinnen gesammelt haben.
  next_step:
    en: Check the shutter strap opening and vents in the room with the most bugs.
    de: Prüfen Sie Gurtöffnung und Lüftung im Raum mit den meisten Wanzen.
