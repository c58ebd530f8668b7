id: boxelder-bug
scientific_name: Boisea trivittata
taxa: [Boisea trivittata, Boisea]
category: garden
verdict: nuisance
legal_status: general
min_size_mm: 11
max_size_mm: 14
name: { en: Boxelder bug, de: Eschenahornwanze }
aliases:
  en: [box elder bug, maple bug]
  de: [Eschen-Ahornwanze, Ahornwanze]
search_terms:
  en: [sunny wall, siding, maple, autumn, red lines]
  de: [sonnige Wand, Fassade, Ahorn, Herbst, rote Linien]
tagline: { en: Basks on warm walls, de: Sonnt sich an Wänden }
summary:
  en: A North American bug that only wants winter shelter.
  de: Eine nordamerikanische Wanze, die nur ein Winterquartier sucht.
appearance:
  en: Flat, black and 11–14 mm long, with red wing edges and three red lines behind the head. The young are bright red.
  de: Flach, schwarz, 11–14 mm, mit roten Flügelrändern und drei roten Linien hinter dem Kopf. Die Larven sind leuchtend rot.
life_cycle:
  en: It feeds on maple seeds in summer and winters in walls. It does not breed indoors.
  de: Sie saugt im Sommer an Ahornsamen und überwintert in Wänden. Im Haus vermehrt sie sich nicht.
signs:
  en: Crowds on south-facing walls in autumn, and strays at windows on mild winter days.
  de: Ansammlungen an Südwänden im Herbst und einzelne Tiere an milden Wintertagen am Fenster.
control:
  en: Remove them and seal the gaps. Indoor sprays do not help.
  de: Entfernen Sie die Tiere und dichten Sie Spalten ab. Sprays im Haus helfen nicht.
risk_to_people:
  en: Harmless, but crushed bugs stain fabric.
  de: Harmlos, doch zerdrückte Tiere färben Stoffe.
risk_to_pets:
  en: They taste foul and may make a pet drool or vomit.
  de: Sie schmecken übel und können Speicheln oder Erbrechen auslösen.
cause:
  en: A seed-bearing boxelder or other maple near a sunny wall.
  de: Ein fruchtender Eschen- oder anderer Ahorn nahe einer sonnigen Wand.
duration:
  en: They leave by themselves in spring.
  de: Im Frühjahr ziehen sie von selbst ab.
professional_help:
  en: If hundreds get in every year, have the cladding and roof edge sealed, after a check for bats and birds.
  de: Kommen jedes Jahr Hunderte herein, lassen Sie Fassade und Dachrand auf Fledermäuse und Vögel prüfen und dann abdichten.
look_alikes:
  - pest_id: firebug
    difference: { en: "Mostly red, with two round black dots", de: "Überwiegend rot, mit zwei runden schwarzen Punkten" }
immediate_steps:
  - id: collect-without-crushing
    title: { en: Collect without crushing, de: "Aufnehmen, nicht zerdrücken" }
    detail: { en: "Use a dustpan, or a stocking in the vacuum nozzle.", de: Nehmen Sie ein Kehrblech oder einen Strumpf im Saugrohr. }
  - id: close-indoor-gaps
    title: { en: Close indoor gaps, de: Innenspalten schließen }
    detail: { en: Tape over the cracks at the windows where they emerge., de: "Kleben Sie die Ritzen an Fenstern ab, aus denen sie kommen." }
prevention_steps:
  - id: seal-in-late-summer
    title: { en: Seal in late summer, de: Im Spätsommer abdichten }
    detail: { en: Repair screens and caulk the sunny side before September., de: Reparieren Sie Gitter und verfugen Sie die Sonnenseite vor September. }
  - id: rake-up-maple-seeds
    title: { en: Rake up maple seeds, de: Ahornsamen aufrechen }
    detail: { en: Fallen seeds feed the next generation., de: Abgefallene Samen ernähren die nächste Generation. }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 56]
  clear_after_days: 21
  escalate_after_days: 365
  instruction:
    en: Count the bugs indoors on a sunny afternoon.
    de: Zählen Sie an einem sonnigen Nachmittag die Wanzen im Haus.
  next_step:
    en: Look for gaps at vents and cable entries.
    de: Suchen Sie Spalten an Lüftungen und Kabeldurchgängen.
