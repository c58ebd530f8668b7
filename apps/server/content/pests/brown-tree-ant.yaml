id: brown-tree-ant
scientific_name: Lasius brunneus
taxa: [Lasius brunneus]
category: wood
verdict: act_soon
legal_status: general
min_size_mm: 2.5
max_size_mm: 4
name: { en: Brown tree ant, de: Braune Wegameise }
aliases:
  en: [brown ant]
  de: [Braune Holzameise]
search_terms:
  en: [wood crumbs, beam, insulation, two-tone ant, February]
  de: [Holzkrümel, Balken, Dämmung, zweifarbige Ameise, Februar]
tagline: { en: Nests in timber, de: Nistet im Gebälk }
summary:
  en: It may be nesting in beams or insulation. Look for damp.
  de: Sie nistet womöglich in Balken oder Dämmung. Suchen Sie nach Feuchte.
appearance:
  en: A shy ant of 2.5–4 mm with a pale brown front and a darker abdomen. It keeps to cracks and edges.
  de: Scheue Ameise von 2,5–4 mm mit hellbraunem Vorderkörper und dunklerem Hinterleib. Sie läuft in Ritzen und an Kanten.
life_cycle:
  en: A colony lives for many years in wood. Winged ants swarm from May to July, and earlier in heated houses.
  de: Ein Volk lebt viele Jahre im Holz. Geflügelte Tiere schwärmen von Mai bis Juli, in beheizten Häusern früher.
signs:
  en: Ants indoors from late winter, and heaps of wood or insulation crumbs that return after cleaning.
  de: Ameisen im Haus schon ab dem Spätwinter und Häufchen aus Holz- oder Dämmstoffkrümeln, die nach dem Putzen wiederkommen.
control:
  en: Locate the nest and repair the damp. It often ignores shop baits, and spray only shifts its trails.
  de: Orten Sie das Nest und beheben Sie die Feuchte. Handelsübliche Köder nimmt sie oft nicht an, Spray verlagert nur die Straßen.
risk_to_people:
  en: It does not sting. Over years it can weaken beams and hollow out insulation.
  de: Sie sticht nicht. Über Jahre kann sie Balken schwächen und Dämmung aushöhlen.
risk_to_pets:
  en: None, though it may visit food bowls.
  de: Keine, sie besucht allenfalls den Futternapf.
cause:
  en: Timber softened by a leak or rot, often with old trees close to the house.
  de: Durch Lecks oder Fäule aufgeweichtes Holz, oft mit alten Bäumen nah am Haus.
duration:
  en: Control often takes a whole season. Only a quiet spring confirms success.
  de: Die Bekämpfung dauert oft eine Saison. Erst ein ruhiges Frühjahr bestätigt den Erfolg.
professional_help:
  en: If crumbs fall from the structure, get a timber surveyor first and then a pest controller.
  de: Rieseln Krümel aus der Konstruktion, holen Sie erst einen Holzsachverständigen, dann einen Schädlingsbekämpfer.
look_alikes:
  - pest_id: black-garden-ant
    difference: { en: "Evenly dark, with a trail leading outdoors", de: "Einfarbig dunkel, die Straße führt nach draußen" }
  - pest_id: pharaoh-ant
    difference: { en: Only 2 mm and amber-yellow, de: Nur 2 mm und bernsteingelb }
  - pest_id: carpenter-ant
    difference: { en: At least twice the size, de: Mindestens doppelt so groß }
immediate_steps:
  - id: follow-trail
    title: { en: Follow the trail, de: Der Straße folgen }
    detail: { en: "Put out a drop of honey in the evening and see where they carry it. Do not spray.", de: "Setzen Sie abends einen Tropfen Honig und beobachten Sie, wohin sie laufen. Sprühen Sie nicht." }
  - id: keep-ants-and-crumbs
    title: { en: Keep ants and crumbs, de: Tiere und Krümel aufheben }
    detail: { en: "A sample and photos help the surveyor, and your landlord if you rent.", de: "Eine Probe und Fotos helfen dem Sachverständigen und gegebenenfalls dem Vermieter." }
  - id: look-for-leak
    title: { en: Look for a leak, de: Nach Lecks suchen }
    detail: { en: "Check showers, roof windows and gutters near the heaps.", de: "Prüfen Sie Duschen, Dachfenster und Regenrinnen nahe den Häufchen." }
prevention_steps:
  - id: replace-rotten-wood
    title: { en: Replace rotten wood, de: Morsches Holz ersetzen }
    detail: { en: "Dry, sound timber rarely attracts a new queen.", de: "Trockenes, gesundes Holz lockt selten eine neue Königin an." }
  - id: trim-branches-back
    title: { en: Trim branches back, de: Äste zurückschneiden }
    detail: { en: "Branches touching the house lead to the aphids they feed from.", de: "Zweige am Haus sind ihre Brücke zu den Blattläusen." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 56, 120, 365]
  clear_after_days: 365
  escalate_after_days: 28
  instruction:
    en: In the evening, count the ants at the gap they use for five minutes.
    de: Zählen Sie abends fünf Minuten lang die Ameisen an ihrem Spalt.
  next_step:
    en: Have the moisture measured and the cavity inspected with a camera.
    de: Lassen Sie die Feuchte messen und den Hohlraum mit einer Kamera untersuchen.
