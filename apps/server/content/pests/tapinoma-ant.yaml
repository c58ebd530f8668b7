id: tapinoma-ant
scientific_name: Tapinoma magnum
taxa: [Tapinoma magnum]
category: garden
verdict: act_soon
legal_status: general
legal_notice_ids: [report-sighting]
min_size_mm: 2
max_size_mm: 5
name: { en: Tapinoma ant, de: Große Drüsenameise }
aliases:
  en: [Tapinoma magnum, supercolony ant]
  de: [Tapinoma magnum, Tapinoma-Ameise, invasive Ameise]
search_terms:
  en: [supercolony, broad trails, rancid smell, paving]
  de: [Superkolonie, breite Straßen, ranzig, Gehweg, Stromkasten]
tagline: { en: Forms supercolonies, de: Bildet Superkolonien }
summary:
  en: Report it. Only a joint effort holds a supercolony back.
  de: Bitte melden. Eine Superkolonie lässt sich nur gemeinsam eindämmen.
appearance:
  en: Fast black ants of mixed sizes, 2–5 mm. They smell strongly of rancid butter when crushed.
  de: Schnelle schwarze Ameisen verschiedener Größe, 2–5 mm. Zerdrückt riechen sie stark nach ranziger Butter.
life_cycle:
  en: Many queens share linked nests across whole streets. They stay active in cool weather.
  de: Viele Königinnen teilen verbundene Nester über ganze Straßenzüge. Sie sind auch bei kühlem Wetter aktiv.
signs:
  en: Trails several ants wide, rows of sand craters and sinking paving.
  de: Mehrspurige Straßen, Reihen von Sandkratern und absackendes Pflaster.
control:
  en: Have the species confirmed. Professionals treat nests repeatedly with hot water; household sprays achieve little.
  de: Lassen Sie die Art bestätigen. Fachbetriebe behandeln die Nester wiederholt mit Heißwasser; Haushaltssprays bringen wenig.
risk_to_people:
  en: They nip in numbers and can short out electrical boxes.
  de: Sie zwicken in großer Zahl und können Kurzschlüsse in Verteilerkästen auslösen.
risk_to_pets:
  en: They swarm over bowls and pester animals in outdoor runs.
  de: Sie belagern Näpfe und bedrängen Tiere in Außengehegen.
cause:
  en: They travel in the root balls of olives, figs and other Mediterranean plants.
  de: Sie reisen in den Ballen von Oliven, Feigen und anderen Mittelmeerpflanzen.
duration:
  en: Containing an established colony takes several seasons.
  de: Eine etablierte Kolonie einzudämmen dauert mehrere Jahre.
professional_help:
  en: Involve the council and a certified pest controller from the start.
  de: Schalten Sie von Anfang an die Gemeinde und einen geprüften Schädlingsbekämpfer ein.
look_alikes:
  - pest_id: black-garden-ant
    difference: { en: "All one size, narrow trails", de: "Alle gleich groß, schmale Straßen" }
  - pest_id: pavement-ant
    difference: { en: "Slow and brown, with two waist nodes", de: "Langsam und braun, mit zwei Stielknoten" }
immediate_steps:
  - id: report-find
    title: { en: Report the find, de: Fund melden }
    detail: { en: Send the council photos and keep a few ants for identification., de: Schicken Sie der Gemeinde Fotos und heben Sie einige Tiere zur Bestimmung auf. }
  - id: move-no-soil
    title: { en: Move no soil, de: Keine Erde weitergeben }
    detail: { en: Pots and garden waste can carry queens., de: In Töpfen und Grünschnitt können Königinnen sitzen. }
  - id: talk-to-neighbours
    title: { en: Talk to neighbours, de: Nachbarn ansprechen }
    detail: { en: Map the trails and book one treatment together., de: Erfassen Sie die Straßen und beauftragen Sie gemeinsam einen Betrieb. }
prevention_steps:
  - id: check-root-balls
    title: { en: Check root balls, de: Wurzelballen prüfen }
    detail: { en: Look for ants before you buy a tub plant., de: Achten Sie vor dem Kauf von Kübelpflanzen auf Ameisen. }
  - id: seal-cable-entries
    title: { en: Seal cable entries, de: Kabeldurchgänge abdichten }
    detail: { en: Leave electrical boxes to an electrician., de: Überlassen Sie Verteilerkästen einer Elektrofachkraft. }
follow_up:
  count_method: sighting
  check_days: [14, 28, 56, 90, 180, 365]
  clear_after_days: 365
  escalate_after_days: 14
  instruction:
    en: Count the busy nest entrances along the same path.
    de: Zählen Sie die belebten Nesteingänge am selben Weg.
  next_step:
    en: Ask the council to coordinate treatment across all affected plots.
    de: Bitten Sie die Gemeinde, die Bekämpfung auf allen Grundstücken abzustimmen.
