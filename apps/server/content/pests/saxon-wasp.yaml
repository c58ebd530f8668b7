id: saxon-wasp
scientific_name: Dolichovespula saxonica
taxa: [Dolichovespula saxonica]
category: garden
verdict: harmless
legal_status: general
legal_notice_ids: [wasp-nest]
hazards: [sting]
min_size_mm: 11
max_size_mm: 18
name: { en: Saxon wasp, de: Sächsische Wespe }
aliases:
  en: [long-cheeked wasp]
  de: [Langkopfwespe]
search_terms:
  en: [grey nest, paper ball, shed, loft, carport]
  de: [graues Nest, Papierkugel, Gartenhaus, Dachboden, Carport]
tagline: { en: Ignores your food, de: Meidet Ihr Essen }
summary:
  en: It stings only in defence. The nest is empty by early September.
  de: Sie sticht nur zur Verteidigung. Anfang September ist das Nest leer.
appearance:
  en: Yellow and black, 11–18 mm long and much like a common wasp. The grey nest hanging in full view is the best clue.
  de: Gelb-schwarz, 11–18 mm lang und der Gemeinen Wespe sehr ähnlich. Das frei hängende graue Nest ist das beste Merkmal.
life_cycle:
  en: A queen starts the nest in May. The colony peaks at 100–300 workers in July and dies soon afterwards.
  de: Eine Königin gründet das Nest im Mai. Im Juli hat das Volk 100–300 Arbeiterinnen, bald darauf stirbt es ab.
signs:
  en: A smooth paper ball, up to football size, under a roof, with its opening at the bottom.
  de: Eine glatte, bis fußballgroße Papierkugel unter einem Dach, mit dem Eingang unten.
control:
  en: No treatment is needed. Never spray, knock or block the nest.
  de: Eine Bekämpfung ist nicht nötig. Das Nest nie besprühen, anstoßen oder verschließen.
risk_to_people:
  en: It stings only to defend itself or the nest. Call 112 (911 in North America) for breathlessness, faintness, a swollen face or a sting in the mouth.
  de: Sie sticht nur, um sich oder das Nest zu verteidigen. Rufen Sie die 112 bei Atemnot, Schwindel, geschwollenem Gesicht oder einem Stich im Mund.
risk_to_pets:
  en: Keep pets from the nest. A sting in the mouth needs a vet at once.
  de: Halten Sie Haustiere vom Nest fern. Bei einem Stich im Maul sofort zum Tierarzt.
cause:
  en: A dry, light spot in a shed, loft or porch.
  de: Ein trockener, heller Platz in Schuppen, Dachboden oder Vordach.
duration:
  en: Over by early September. The nest is never reused.
  de: Anfang September ist es vorbei. Das Nest wird nie wieder bezogen.
professional_help:
  en: If someone is allergic or small children play close by, a wasp adviser can screen or move the nest.
  de: Bei einer Allergie oder kleinen Kindern in der Nähe kann ein Wespenberater das Nest abschirmen oder umsiedeln.
look_alikes:
  - pest_id: common-wasp
    difference: { en: Hidden nest; comes to food and drinks, de: Verstecktes Nest; geht an Speisen und Getränke }
  - pest_id: paper-wasp
    difference: { en: Open comb without a cover, de: Offene Wabe ohne Hülle }
  - pest_id: median-wasp
    difference: { en: Larger and darker; nests in hedges, de: Größer und dunkler; nistet in Hecken }
immediate_steps:
  - id: give-nest-room
    title: { en: Give the nest room, de: Dem Nest Raum lassen }
    detail: { en: "Stay about 5 m away where you can, and avoid slamming doors nearby.", de: "Halten Sie möglichst 5 m Abstand und schlagen Sie in der Nähe keine Türen zu." }
  - id: think-about-allergies
    title: { en: Think about allergies, de: An Allergien denken }
    detail: { en: "Anyone allergic should keep their emergency kit to hand. Call 112 or 911 for a severe reaction.", de: "Wer allergisch ist, hält das Notfallset bereit. Rufen Sie bei einer schweren Reaktion die 112." }
prevention_steps:
  - id: tidy-up-in-winter
    title: { en: Tidy up in winter, de: Im Winter aufräumen }
    detail: { en: "Take down the empty nest and screen the shed window before April.", de: "Nehmen Sie das leere Nest ab und bringen Sie vor April ein Fliegengitter am Schuppenfenster an." }
