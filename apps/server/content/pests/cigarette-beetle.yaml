id: cigarette-beetle
scientific_name: Lasioderma serricorne
taxa: [Lasioderma serricorne]
category: food
verdict: act_soon
legal_status: general
min_size_mm: 2
max_size_mm: 3
name: { en: Cigarette beetle, de: Tabakkäfer }
aliases:
  en: [tobacco beetle, cigar beetle]
  de: [Kleiner Tabakkäfer, Zigarrenkäfer]
search_terms:
  en: [paprika, spices, tea, cigars, pinholes]
  de: [Paprikapulver, Gewürze, Tee, Zigarren, Löcher]
tagline: { en: Fond of spices, de: Mag Gewürze }
summary:
  en: It breeds in spices, tea and tobacco. Find the source.
  de: Er brütet in Gewürzen, Tee und Tabak. Finden Sie die Quelle.
appearance:
  en: Rounded, red-brown and 2–3 mm long, with a tucked-in head, saw-edged antennae and smooth, unlined wing cases.
  de: Rundlich, rotbraun und 2–3 mm lang, mit eingezogenem Kopf, gesägten Fühlern und glatten Flügeldecken ohne Streifen.
life_cycle:
  en: The hairy white grubs mature in 2–3 months and stop developing below about 17 °C. Adults fly well and live for a few weeks.
  de: Die behaarten weißen Larven brauchen 2–3 Monate und ruhen unter etwa 17 °C. Die Käfer fliegen gut und leben einige Wochen.
signs:
  en: Pinholes in sachets or cigars, lumpy spices, and beetles flying to lamps in the evening.
  de: Stecknadelgroße Löcher in Tütchen oder Zigarren, klumpige Gewürze und abends Käfer an Lampen.
control:
  en: Discard the source and freeze what stood near it. No insecticide is needed.
  de: Entsorgen Sie die Quelle und frieren Sie ein, was daneben stand. Ein Insektizid ist nicht nötig.
risk_to_people:
  en: They do not bite or spread disease. Infested goods are spoilt.
  de: Sie beißen nicht und übertragen keine Krankheiten. Befallene Ware ist verdorben.
risk_to_pets:
  en: None, though dry pet food is a frequent source.
  de: Keine, Trockenfutter ist aber eine häufige Quelle.
cause:
  en: Imported spices, herbal tea, cigars or dried flowers kept in the warm.
  de: Importierte Gewürze, Kräutertee, Zigarren oder Trockenblumen, die warm lagern.
duration:
  en: The last beetles appear 4–6 weeks after the source has gone.
  de: Die letzten Käfer zeigen sich 4–6 Wochen nach dem Entfernen der Quelle.
professional_help:
  en: If you cannot find the source within 8 weeks, or shop stock is affected.
  de: Wenn Sie die Quelle in 8 Wochen nicht finden oder ein Warenlager betroffen ist.
look_alikes:
  - pest_id: biscuit-beetle
    difference: { en: "Longer, with fine lines on the wing cases", de: "Länglicher, mit feinen Längsstreifen" }
immediate_steps:
  - id: go-through-spices
    title: { en: Go through the spices, de: Gewürze durchsehen }
    detail: { en: "Start with paprika, chilli and tea. Take infested packets to the outside bin.", de: "Beginnen Sie mit Paprika, Chili und Tee. Bringen Sie Befallenes zur Mülltonne." }
  - id: freeze-rest
    title: { en: Freeze the rest, de: Den Rest einfrieren }
    detail: { en: "Bag it for 7 days at −18 °C. Thaw cigars slowly in the fridge.", de: "Im Beutel 7 Tage bei −18 °C. Tauen Sie Zigarren langsam im Kühlschrank auf." }
  - id: vacuum-shelf
    title: { en: Vacuum the shelf, de: Regal aussaugen }
    detail: { en: "Even spilt powder in a drawer runner can feed the grubs.", de: "Schon verschüttetes Pulver in einer Schubladenschiene ernährt die Larven." }
prevention_steps:
  - id: use-screw-top-jars
    title: { en: Use screw-top jars, de: Schraubgläser nutzen }
    detail: { en: "The beetles bore through paper, film and foil.", de: "Die Käfer bohren sich durch Papier, Plastik- und Alufolie." }
  - id: store-somewhere-cool
    title: { en: Store somewhere cool, de: Kühl lagern }
    detail: { en: "Move spices away from the cooker, and freeze holiday purchases first.", de: "Lagern Sie Gewürze fern vom Herd und frieren Sie Urlaubsmitbringsel zuerst ein." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 42, 56, 84]
  clear_after_days: 42
  escalate_after_days: 56
  instruction:
    en: Count the live beetles at the window and on the spice shelf.
    de: Zählen Sie die lebenden Käfer am Fenster und im Gewürzregal.
  next_step:
    en: Check wreaths, potpourri, herb pillows and pet food in other rooms.
    de: Prüfen Sie Kränze, Potpourri, Kräuterkissen und Tierfutter in anderen Räumen.
