id: pavement-ant
scientific_name: Tetramorium spp.
taxa: [Tetramorium, Tetramorium caespitum, Tetramorium immigrans]
category: garden
verdict: nuisance
legal_status: general
min_size_mm: 2.5
max_size_mm: 4
name: { en: Pavement ant, de: Rasenameise }
aliases:
  en: [sidewalk ant, immigrant pavement ant]
  de: [Gemeine Rasenameise, Pflasterameise]
search_terms:
  en: [paving, patio, sand heaps, driveway, grease]
  de: [Pflaster, Terrasse, Sandhäufchen, Fugen, Einfahrt]
tagline: { en: Nests under paving, de: Lebt unterm Pflaster }
summary:
  en: Fine outdoors. Indoors it is after your crumbs.
  de: Draußen kein Problem. Drinnen sucht sie Krümel.
appearance:
  en: A slow, dark brown ant of 2.5–4 mm with two waist nodes and fine grooves on its head.
  de: Eine langsame, dunkelbraune Ameise von 2,5–4 mm mit zwei Stielknoten und fein gerilltem Kopf.
life_cycle:
  en: Colonies live for years under stones and slabs. They swarm in early summer.
  de: Die Völker leben jahrelang unter Steinen und Platten. Sie schwärmen im Frühsommer.
signs:
  en: Sand craters in joints, trails to greasy food, and massed fights between colonies.
  de: Sandkrater in Fugen, Straßen zu fettigem Essen und Massenkämpfe zwischen Völkern.
control:
  en: Remove food and close the way in. Use an enclosed bait only for a trail that persists indoors.
  de: Entfernen Sie Futter und schließen Sie den Zugang. Eine Köderdose lohnt nur bei einer hartnäckigen Straße im Haus.
risk_to_people:
  en: Its weak sting rarely gets through skin.
  de: Ihr schwacher Stachel dringt selten durch die Haut.
risk_to_pets:
  en: They raid food bowls but do not harm pets.
  de: Sie plündern Näpfe, schaden Haustieren aber nicht.
cause:
  en: Warm sand beds under paving, and cracks in the floor slab.
  de: Warme Sandbettung unter Pflaster und Risse in der Bodenplatte.
duration:
  en: Indoor trails fade in 1–3 weeks without food.
  de: Ohne Futter versiegen Straßen im Haus in 1–3 Wochen.
professional_help:
  en: Call a pest controller if they keep coming through the floor after six weeks.
  de: Rufen Sie einen Schädlingsbekämpfer, wenn sie nach sechs Wochen noch aus dem Boden kommen.
look_alikes:
  - pest_id: black-garden-ant
    difference: { en: "Quicker, with one waist node", de: "Flinker, mit nur einem Stielknoten" }
  - pest_id: pharaoh-ant
    difference: { en: "Amber, about 2 mm; never spray", de: "Bernsteingelb, etwa 2 mm; nie sprühen" }
  - pest_id: tapinoma-ant
    difference: { en: "Fast, mixed sizes, rancid smell", de: "Schnell, verschieden groß, ranziger Geruch" }
immediate_steps:
  - id: remove-food
    title: { en: Remove the food, de: Futter entfernen }
    detail: { en: Wipe up grease and lift pet bowls after meals., de: Wischen Sie Fett weg und räumen Sie Näpfe nach dem Fressen ab. }
  - id: wash-off-trail
    title: { en: Wash off the trail, de: Duftspur abwischen }
    detail: { en: Use soapy water all the way to the entry point., de: Wischen Sie mit Spülwasser bis zur Eintrittsstelle. }
prevention_steps:
  - id: seal-floor-cracks
    title: { en: Seal floor cracks, de: Bodenrisse abdichten }
    detail: { en: Fill gaps at thresholds and pipes., de: Schließen Sie Spalten an Schwellen und Rohren. }
  - id: repoint-paving
    title: { en: Repoint the paving, de: Pflaster neu verfugen }
    detail: { en: Grit or jointing mortar is harder to dig than sand., de: Splitt oder Fugenmörtel lässt sich schlechter ausgraben als Sand. }
follow_up:
  count_method: sighting
  check_days: [3, 7, 14, 28, 42]
  clear_after_days: 14
  escalate_after_days: 42
  instruction:
    en: Count the ants indoors for one minute at the entry point.
    de: Zählen Sie eine Minute lang die Ameisen an der Eintrittsstelle.
  next_step:
    en: Put an enclosed bait beside the indoor trail, away from children and pets.
    de: Stellen Sie eine Köderdose an die Straße im Haus, fern von Kindern und Haustieren.
