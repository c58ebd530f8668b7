id: long-tailed-silverfish
scientific_name: Ctenolepisma longicaudatum
taxa: [Ctenolepisma longicaudatum, Ctenolepisma longicaudata]
category: textile
verdict: act_soon
legal_status: general
min_size_mm: 10
max_size_mm: 18
name: { en: Long-tailed silverfish, de: Papierfischchen }
aliases:
  en: [grey silverfish, gray silverfish, paperfish]
  de: [Langschwänziges Silberfischchen]
search_terms:
  en: [paper, books, cardboard, new build, dry rooms]
  de: [Papier, Bücher, Karton, Neubau, trockene Räume]
tagline: { en: Grazes on paper, de: Frisst Papier }
summary:
  en: Damages paper. Airing alone will not shift it.
  de: Beschädigt Papier. Lüften allein hilft nicht.
appearance:
  en: Matt, mottled grey and hairy, 10–18 mm long. The middle tail bristle is as long as the body, and the other two point sideways.
  de: Matt, grau gesprenkelt und behaart, 10–18 mm lang. Der mittlere Schwanzfaden ist körperlang, die beiden anderen stehen seitlich ab.
life_cycle:
  en: It takes up to 3 years to mature, lives for several more and can fast for months.
  de: Es braucht bis zu 3 Jahre bis zur Geschlechtsreife, lebt mehrere weitere und kann monatelang hungern.
signs:
  en: Insects in dry rooms at night. Scraped patches and holes in books, photos and wallpaper.
  de: Nachts Tiere in trockenen Räumen. Schabespuren und Löcher in Büchern, Fotos und Tapeten.
control:
  en: Remove crumbs and cardboard, box up valuables and map them with traps. A settled population usually needs gel bait from a professional.
  de: Entfernen Sie Krümel und Kartons, verpacken Sie Wertvolles und stellen Sie Fallen auf. Ein fester Befall braucht meist Gelköder vom Fachbetrieb.
risk_to_people:
  en: They do not bite or carry disease.
  de: Sie beißen nicht und übertragen keine Krankheiten.
risk_to_pets:
  en: None. Tell the pest controller about pets before any baiting.
  de: Keine. Nennen Sie dem Fachbetrieb Ihre Haustiere, bevor Köder ausgebracht wird.
cause:
  en: They arrive in parcels and building materials and thrive in evenly heated homes.
  de: Sie kommen mit Paketen und Baustoffen und gedeihen in gleichmäßig geheizten Wohnungen.
duration:
  en: Even with bait, a large fall takes 15–20 weeks.
  de: Auch mit Köder dauert ein deutlicher Rückgang 15–20 Wochen.
professional_help:
  en: Get help if several flats have them or catches have not fallen in 5 months.
  de: Holen Sie Hilfe, wenn mehrere Wohnungen betroffen sind oder die Fänge in 5 Monaten nicht sinken.
look_alikes:
  - pest_id: silverfish
    difference: { en: "Shiny, with short tail bristles", de: "Glänzend, mit kurzen Schwanzfäden" }
  - pest_id: ghost-silverfish
    difference: { en: "Smaller and whitish", de: "Kleiner und weißlich" }
  - pest_id: firebrat
    difference: { en: "Banded, and only in hot places", de: "Gebändert, nur an heißen Stellen" }
immediate_steps:
  - id: protect-paper
    title: { en: Box up papers and photos, de: Papiere und Fotos sichern }
    detail: { en: "Use smooth plastic boxes with tight lids.", de: "Nehmen Sie glatte Kunststoffboxen mit dichtem Deckel." }
  - id: vacuum-edges
    title: { en: Vacuum along the walls, de: An den Wänden saugen }
    detail: { en: "Crumbs and dead insects keep them fed.", de: "Krümel und tote Insekten ernähren sie." }
  - id: set-monitors
    title: { en: Put a sticky trap in each room, de: Eine Klebefalle je Raum }
    detail: { en: "Lay it flat against the skirting board.", de: "Legen Sie sie direkt an die Sockelleiste." }
prevention_steps:
  - id: remove-cardboard
    title: { en: Take cardboard out, de: Kartons entsorgen }
    detail: { en: "Unpack parcels by the door and recycle the box that day.", de: "Packen Sie Pakete an der Tür aus und bringen Sie den Karton gleich weg." }
  - id: seal-joints
    title: { en: Seal skirting gaps, de: Sockelfugen abdichten }
    detail: { en: "Close the openings around pipes too.", de: "Schließen Sie auch Öffnungen an Rohren." }
follow_up:
  count_method: trap
  check_days: [14, 28, 56, 84, 112, 150]
  clear_after_days: 56
  escalate_after_days: 150
  instruction:
    en: Count the new insects on all the sticky traps.
    de: Zählen Sie die neuen Tiere auf allen Klebefallen.
  next_step:
    en: Ask the neighbours whether they have them, and discuss gel baiting with a pest controller.
    de: Fragen Sie die Nachbarn nach Funden und besprechen Sie Gelköder mit einem Fachbetrieb.
