id: stone-marten
scientific_name: Martes foina
taxa: [Martes foina]
category: protected
verdict: act_soon
legal_status: game
legal_notice_ids: [game]
hazards: [droppings]
min_size_mm: 400
max_size_mm: 540
name: { en: Stone marten, de: Steinmarder }
aliases:
  en: [beech marten, house marten, marten]
  de: [Marder, Hausmarder, Automarder, Dachmarder]
search_terms:
  en: [loft, thumping, car cables, insulation, night]
  de: [Dachboden, Poltern, Autokabel, Dämmung, nachts]
tagline: { en: Noisy in the roof, de: Poltert im Dach }
summary:
  en: Do not trap it. Shut it out only from September to February.
  de: Nicht fangen. Sperren Sie ihn nur von September bis Februar aus.
appearance:
  en: Slim and grey-brown, 40–54 cm long plus a bushy tail. The white bib forks onto the front legs.
  de: Schlank und graubraun, 40–54 cm lang, dazu ein buschiger Schwanz. Der weiße Kehlfleck gabelt sich zu den Vorderbeinen.
life_cycle:
  en: About three young are born in March or April and depend on their mother through the summer. Each marten uses several dens.
  de: Im März oder April kommen etwa drei Junge zur Welt, die den Sommer über die Mutter brauchen. Jeder Marder nutzt mehrere Verstecke.
signs:
  en: Loud thumping at night, torn insulation, bitten car hoses and twisted droppings of 8–10 cm with fur or pips.
  de: Lautes Poltern in der Nacht, zerrissene Dämmung, zerbissene Schläuche am Auto und gedrehter Kot von 8–10 cm mit Haaren oder Kernen.
control:
  en: Close the entry once it is certainly out, and never from March to August, when young may be inside. Use no traps or poison. Scents and ultrasound rarely last.
  de: Verschließen Sie den Zugang, wenn er sicher draußen ist, und nie von März bis August, wenn Junge im Dach sein können. Keine Fallen, kein Gift. Düfte und Ultraschall wirken selten lange.
risk_to_people:
  en: It avoids people. See a doctor the same day if bitten. Damaged cables can make a car unsafe.
  de: Er meidet Menschen. Gehen Sie nach einem Biss am selben Tag zum Arzt. Zerbissene Kabel können ein Auto unsicher machen.
risk_to_pets:
  en: It can kill hens and rabbits, so lock them in at night.
  de: Er kann Hühner und Kaninchen töten. Schließen Sie sie nachts ein.
cause:
  en: A dry loft reached by a tree or downpipe. A gap of 5 cm is enough.
  de: Ein trockener Dachboden, erreichbar über Baum oder Fallrohr. Eine Lücke von 5 cm genügt.
duration:
  en: A few weeks in autumn or winter. With young in the roof, wait until September.
  de: Im Herbst oder Winter wenige Wochen. Mit Jungen im Dach warten Sie bis September.
professional_help:
  en: A roofer can close the gaps. Ask the hunting authority if that fails.
  de: Ein Dachdecker schließt die Lücken. Hilft das nicht, fragen Sie die Jagdbehörde.
look_alikes:
  - pest_id: raccoon
    difference: { en: "Black mask and ringed tail", de: "Schwarze Maske, geringelter Schwanz" }
  - pest_id: edible-dormouse
    difference: { en: "Much smaller, and silent in winter", de: "Viel kleiner, im Winter still" }
  - pest_id: brown-rat
    difference: { en: "Bare tail, droppings under 2 cm", de: "Nackter Schwanz, Kot bis 2 cm" }
immediate_steps:
  - id: find-entry
    title: { en: Find the way in, de: Einstieg finden }
    detail: { en: "Look from the ground for scratches on downpipes and lifted tiles.", de: "Suchen Sie vom Boden aus nach Kratzern an Fallrohren und verschobenen Ziegeln." }
  - id: check-car
    title: { en: Check the car, de: Auto prüfen }
    detail: { en: "Have bitten hoses or cables repaired before you drive.", de: "Lassen Sie zerbissene Schläuche oder Kabel vor der Fahrt reparieren." }
  - id: wet-clean
    title: { en: Remove droppings wet, de: Kot feucht entfernen }
    detail: { en: "Air the loft, wear gloves and a mask, then soak and bag them. Do not sweep or vacuum.", de: "Lüften Sie, tragen Sie Handschuhe und Maske, befeuchten und verpacken Sie ihn. Nicht fegen oder saugen." }
prevention_steps:
  - id: seal-roof
    title: { en: Seal the empty roof, de: Leeres Dach verschließen }
    detail: { en: "Only from September to February, after ruling out bats and other lodgers.", de: "Nur von September bis Februar und wenn dort auch keine Fledermäuse oder andere Tiere wohnen." }
  - id: block-climbing
    title: { en: Block the climbing routes, de: Kletterwege sperren }
    detail: { en: "In the same months, fit smooth collars to downpipes and trim branches.", de: "Bringen Sie in diesen Monaten glatte Manschetten an Fallrohren an und kürzen Sie Äste." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 42, 56]
  clear_after_days: 28
  escalate_after_days: 56
  instruction:
    en: Count the nights with noise in the past week.
    de: Zählen Sie die Nächte mit Lärm in der letzten Woche.
  next_step:
    en: Use a wildlife camera to find a second entry, and show the pictures to a roofer.
    de: Suchen Sie mit einer Wildkamera nach einem zweiten Einstieg und zeigen Sie die Bilder einem Dachdecker.
