id: ghost-silverfish
scientific_name: Ctenolepisma calvum
taxa: [Ctenolepisma calvum]
category: textile
verdict: nuisance
legal_status: general
min_size_mm: 6
max_size_mm: 12
name: { en: Ghost silverfish, de: Geisterfischchen }
aliases:
  en: [white silverfish]
  de: [weißes Fischchen, weißes Silberfischchen]
search_terms:
  en: [white, new building, cardboard, night]
  de: [weiß, Neubau, Karton, nachts]
tagline: { en: "Pale, in new homes", de: "Blass, oft im Neubau" }
summary:
  en: Harmless to you, though it may graze stored paper.
  de: Für Sie harmlos, kann aber gelagertes Papier anfressen.
appearance:
  en: Pearly white even when adult, usually about 8 mm long, with long antennae and three long tail bristles.
  de: Auch ausgewachsen perlweiß, meist etwa 8 mm lang, mit langen Fühlern und drei langen Schwanzfäden.
life_cycle:
  en: It breeds slowly all year in heated buildings. The young resemble the adults.
  de: Es vermehrt sich in beheizten Gebäuden ganzjährig langsam. Die Jungen gleichen den Erwachsenen.
signs:
  en: Pale, quick insects on floors at night, in living rooms and bedrooms too.
  de: Blasse, flinke Tiere nachts auf dem Boden, auch in Wohnräumen.
control:
  en: Take away dust and cardboard, and keep rooms cooler and drier. Airing alone is rarely enough.
  de: Entfernen Sie Staub und Kartons und halten Sie die Räume kühler und trockener. Lüften allein genügt selten.
risk_to_people:
  en: It does not bite or spread disease.
  de: Es beißt nicht und überträgt keine Krankheiten.
risk_to_pets:
  en: None. It only eats spilt crumbs of their food.
  de: Keine. Es frisst nur verstreute Futterkrümel.
cause:
  en: It comes with packaging or building materials and likes warm floors.
  de: Es kommt mit Verpackungen oder Baustoffen und mag warme Böden.
duration:
  en: Numbers fall slowly over 3–5 months.
  de: Die Zahl sinkt langsam über 3–5 Monate.
professional_help:
  en: Call a pest controller after five months, or if several flats have them.
  de: Rufen Sie nach fünf Monaten oder bei mehreren betroffenen Wohnungen einen Schädlingsbekämpfer.
look_alikes:
  - pest_id: silverfish
    difference: { en: Metallic grey with short tail bristles, de: Metallisch grau mit kurzen Schwanzfäden }
  - pest_id: long-tailed-silverfish
    difference: { en: Larger and mottled grey, de: Größer und grau gesprenkelt }
immediate_steps:
  - id: clear-out-cardboard
    title: { en: Clear out cardboard, de: Kartons entsorgen }
    detail: { en: Start with moving boxes on the floor., de: Beginnen Sie mit Umzugskartons auf dem Boden. }
  - id: vacuum-floor-gaps
    title: { en: Vacuum floor gaps, de: Randfugen aussaugen }
    detail: { en: Use the crevice tool weekly and mop with little water., de: Nehmen Sie wöchentlich die Fugendüse und wischen Sie nur nebelfeucht. }
  - id: set-sticky-traps
    title: { en: Set sticky traps, de: Klebefallen aufstellen }
    detail: { en: Put one against the wall in each room., de: Stellen Sie in jedem Raum eine an die Wand. }
prevention_steps:
  - id: box-up-documents
    title: { en: Box up documents, de: Dokumente einpacken }
    detail: { en: Keep papers and photos in tight plastic boxes., de: Lagern Sie Papiere und Fotos in dichten Kunststoffboxen. }
  - id: seal-skirting-boards
    title: { en: Seal skirting boards, de: Sockelleisten abdichten }
    detail: { en: Close the gap once a new building has dried out., de: "Schließen Sie die Fuge, sobald der Neubau ausgetrocknet ist." }
follow_up:
  count_method: trap
  check_days: [14, 28, 56, 90, 150]
  clear_after_days: 56
  escalate_after_days: 150
  instruction:
    en: Count the new white insects on each trap.
    de: Zählen Sie die neuen weißen Tiere auf jeder Falle.
  next_step:
    en: Ask the neighbours, as they spread along pipe shafts.
    de: Fragen Sie die Nachbarn, denn die Tiere wandern durch Schächte.
