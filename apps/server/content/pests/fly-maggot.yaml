id: fly-maggot
scientific_name: Calliphoridae, Muscidae
taxa: [Calliphoridae, Muscidae, Calliphora, Lucilia, Phormia, Musca, Sarcophaga]
category: hygiene
verdict: nuisance
legal_status: general
min_size_mm: 5
max_size_mm: 18
adult_id: blow-fly
name: { en: Maggot, de: Fliegenmade }
aliases:
  en: [fly larva, maggots, blow fly larva]
  de: [Made, Maden, Fliegenlarve]
search_terms:
  en: [wheelie bin, rubbish, smell, legless, kitchen floor]
  de: [Biotonne, Müll, Gestank, beinlos, Küchenboden]
tagline: { en: Hatches in waste, de: Schlüpft im Abfall }
summary:
  en: Something is rotting nearby. Remove it and they go.
  de: In der Nähe verdirbt etwas. Ohne die Quelle verschwinden sie.
appearance:
  en: Creamy white, 5–18 mm long and legless, with no visible head. The front tapers to a point and the blunt rear has two dark dots.
  de: Cremeweiß, 5–18 mm lang, ohne Beine und sichtbaren Kopf. Vorn läuft sie spitz zu, am stumpfen Ende sitzen zwei dunkle Punkte.
life_cycle:
  en: Eggs hatch within a day. After about a week the maggots crawl off to pupate, and flies follow 1–2 weeks later.
  de: Die Maden schlüpfen binnen eines Tages. Nach etwa einer Woche wandern sie zum Verpuppen ab, 1–2 Wochen später folgen die Fliegen.
signs:
  en: Many at once in a bin or crossing the floor, a foul smell and brown, barrel-shaped pupae.
  de: Viele auf einmal in der Tonne oder auf dem Boden, übler Geruch und braune Tönnchenpuppen.
control:
  en: Remove the source and wash the area. Insecticide is not needed and does not belong in a food waste bin.
  de: Entfernen Sie die Quelle und reinigen Sie die Stelle. Insektizid ist unnötig und gehört nicht in die Biotonne.
risk_to_people:
  en: They do not bite, but the waste carries germs. Wear gloves.
  de: Sie beißen nicht, aber der Abfall enthält Keime. Tragen Sie Handschuhe.
risk_to_pets:
  en: Maggots on a living animal, especially a rabbit, are an emergency. Go to a vet at once.
  de: Maden an einem lebenden Tier, besonders einem Kaninchen, sind ein Notfall. Fahren Sie sofort zum Tierarzt.
cause:
  en: Flies reached meat scraps, wet pet food or a dead animal.
  de: Fliegen sind an Fleischreste, Nassfutter oder ein totes Tier gelangt.
duration:
  en: The maggots go within days. A few flies may hatch for up to 3 weeks.
  de: Die Maden sind nach wenigen Tagen weg. Einzelne Fliegen können noch bis zu 3 Wochen schlüpfen.
professional_help:
  en: Get help if they drop from a ceiling or vent. Call the police if the smell comes from a flat where nobody answers.
  de: Holen Sie Hilfe, wenn sie aus Decke oder Lüftung fallen. Rufen Sie die Polizei, wenn der Geruch aus einer Wohnung kommt, in der niemand öffnet.
look_alikes:
  - pest_id: food-moth-larva
    difference: { en: "Brown head, legs and silk threads", de: "Brauner Kopf, Beine und Gespinst" }
  - pest_id: flea-larva
    difference: { en: "Tiny and thin, in pet bedding", de: "Winzig und dünn, im Tierkörbchen" }
immediate_steps:
  - id: remove-source
    title: { en: Bag the source, de: Quelle verpacken }
    detail: { en: "Wear gloves. For a dead rodent, air the room, add a mask and soak it with cleaner first. Never vacuum there.", de: "Tragen Sie Handschuhe. Bei einem toten Nager lüften Sie, tragen Maske und tränken ihn erst mit Reiniger. Saugen Sie dort nie." }
  - id: wash-bin
    title: { en: Wash the bin, de: Tonne auswaschen }
    detail: { en: "Use hot, soapy water and let it dry open.", de: "Nehmen Sie heißes Spülwasser und lassen Sie sie offen trocknen." }
  - id: collect-pupae
    title: { en: Collect the strays, de: Abgewanderte einsammeln }
    detail: { en: "Look under mats and along skirting boards.", de: "Sehen Sie unter Matten und an Sockelleisten nach." }
prevention_steps:
  - id: wrap-scraps
    title: { en: Wrap meat scraps, de: Fleischreste einwickeln }
    detail: { en: "Use newspaper, or freeze them until collection day.", de: "Nehmen Sie Zeitungspapier oder frieren Sie sie bis zur Abholung ein." }
  - id: shade-bin
    title: { en: Keep the bin shut and cool, de: Tonne zu und kühl halten }
    detail: { en: "Stand it in the shade and keep the rim clean.", de: "Stellen Sie sie in den Schatten und halten Sie den Rand sauber." }
follow_up:
  count_method: sighting
  check_days: [2, 7, 14, 21]
  clear_after_days: 14
  escalate_after_days: 21
  instruction:
    en: Count the maggots and large flies you found today.
    de: Zählen Sie die Maden und großen Fliegen, die Sie heute gefunden haben.
  next_step:
    en: Follow the smell behind the units, to the chimney or to the loft.
    de: Folgen Sie dem Geruch hinter die Schränke, zum Kamin oder auf den Dachboden.
