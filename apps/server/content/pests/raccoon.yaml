id: raccoon
scientific_name: Procyon lotor
taxa: [Procyon lotor]
category: garden
verdict: act_soon
legal_status: game
legal_notice_ids: [game, invasive]
hazards: [droppings]
min_size_mm: 400
max_size_mm: 700
name: { en: Raccoon, de: Waschbär }
aliases:
  en: [racoon, coon]
  de: [Nordamerikanischer Waschbär]
search_terms:
  en: [mask, ringed tail, bin, loft, handprints]
  de: [Maske, Ringelschwanz, Mülltonne, Dachboden, Pfotenabdrücke]
tagline: { en: Raids bins and roofs, de: Plündert Mülltonnen }
summary:
  en: Keep it away from food and the roof. Do not trap it yourself.
  de: Halten Sie ihn von Futter und Dach fern. Fangen Sie ihn nicht selbst.
appearance:
  en: Stocky and grey, 40–70 cm plus a ringed tail, with a black face mask and hand-like front paws.
  de: Gedrungen und grau, 40–70 cm plus Ringelschwanz, mit schwarzer Gesichtsmaske und handartigen Vorderpfoten.
life_cycle:
  en: Two to five young are born around April, often in a loft, and stay with their mother into autumn.
  de: Um den April kommen zwei bis fünf Junge zur Welt, oft auf Dachböden. Sie bleiben bis in den Herbst bei der Mutter.
signs:
  en: Opened bins, lifted tiles, heavy steps at night, and blunt droppings heaped in one place.
  de: Geöffnete Tonnen, angehobene Ziegel, schwere Schritte in der Nacht und stumpfer Kot gehäuft an einer Stelle.
control:
  en: Remove food and block its climbing routes once it is out. Never seal a roof from March to August, when young may be inside.
  de: Entziehen Sie Futter und sperren Sie Kletterwege, sobald er draußen ist. Verschließen Sie das Dach nie von März bis August, wenn Junge darin sein können.
risk_to_people:
  en: Droppings can hold roundworm eggs, a danger to children above all. Wash a bite or scratch and see a doctor the same day. In North America it can carry rabies.
  de: Der Kot kann Spulwurmeier enthalten, gefährlich vor allem für Kinder. Waschen Sie Biss oder Kratzer aus und gehen Sie am selben Tag zum Arzt. In Nordamerika kann er Tollwut übertragen.
risk_to_pets:
  en: It can injure pets, kill hens and pass distemper to dogs. Keep vaccinations up to date.
  de: Er kann Haustiere verletzen, Hühner töten und Staupe auf Hunde übertragen. Halten Sie Impfungen aktuell.
cause:
  en: Easy meals from bins, compost and pet bowls, and a downpipe or tree leading to the roof.
  de: Leichtes Futter aus Tonnen, Kompost und Näpfen sowie ein Fallrohr oder Baum als Weg aufs Dach.
duration:
  en: Garden visits drop within weeks without food. A family in the roof stays until summer at least.
  de: Ohne Futter lassen Gartenbesuche binnen Wochen nach. Eine Familie im Dach bleibt mindestens bis zum Sommer.
professional_help:
  en: Use a roofer for proofing and a specialist for indoor latrines. Ask the hunting or wildlife authority about sick or persistent animals.
  de: Für die Sicherung einen Dachdecker, für Latrinen im Haus einen Fachbetrieb. Fragen Sie bei kranken oder hartnäckigen Tieren die Jagdbehörde.
look_alikes:
  - pest_id: stone-marten
    difference: { en: "Slim, with a white bib and no mask", de: "Schlank, mit weißem Kehlfleck, ohne Maske" }
immediate_steps:
  - id: lock-up-bins-and-food
    title: { en: Lock up bins and food, de: Tonnen und Futter sichern }
    detail: { en: "Strap down lids, bring pet food in and lock the cat flap at night.", de: "Spannen Sie Deckel fest, holen Sie Tierfutter herein und verriegeln Sie nachts die Katzenklappe." }
  - id: keep-distance
    title: { en: Keep your distance, de: Abstand halten }
    detail: { en: "Never feed or corner it, and leave young where they are.", de: "Nie füttern oder in die Enge treiben. Lassen Sie Jungtiere, wo sie sind." }
  - id: bag-droppings-safely
    title: { en: Bag droppings safely, de: Kot sicher entfernen }
    detail: { en: "Outdoors only, with children kept away. Wear gloves and an FFP3 mask, dampen and bag them, then scald the spot. Never vacuum.", de: "Nur im Freien und ohne Kinder in der Nähe. Tragen Sie Handschuhe und FFP3-Maske, tüten Sie den Kot feucht ein und überbrühen Sie die Stelle. Nie saugen." }
prevention_steps:
  - id: block-climb
    title: { en: Block the climb, de: Aufstieg versperren }
    detail: { en: "When the roof is empty, fit smooth 1 m sleeves to downpipes and cut back branches.", de: "Ist das Dach leer, bringen Sie glatte, 1 m hohe Manschetten an Fallrohren an und kürzen Sie Äste." }
  - id: cover-compost
    title: { en: Cover the compost, de: Kompost abdecken }
    detail: { en: "Use a closed bin, leave out cooked food and pick up fallen fruit.", de: "Nutzen Sie einen geschlossenen Komposter ohne Speisereste und sammeln Sie Fallobst auf." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 56]
  clear_after_days: 21
  escalate_after_days: 42
  instruction:
    en: Count the nights with noise or fresh tracks in the past week. Stay away from the den.
    de: Zählen Sie die Nächte der letzten Woche mit Lärm oder frischen Spuren. Bleiben Sie dem Versteck fern.
  next_step:
    en: Use a trail camera to find its route, and ask the hunting or wildlife authority for advice.
    de: Suchen Sie seinen Weg mit einer Wildkamera und lassen Sie sich von der Jagdbehörde beraten.
