id: cluster-fly
scientific_name: Pollenia spp.
taxa: [Pollenia, Pollenia rudis]
category: hygiene
verdict: nuisance
legal_status: general
min_size_mm: 6
max_size_mm: 10
name: { en: Cluster fly, de: Wurmfliege }
aliases:
  en: [attic fly, loft fly]
  de: [Polsterfliege, Clusterfliege]
search_terms:
  en: [loft, attic, window frame, sluggish, autumn]
  de: [Dachboden, Fensterrahmen, träge, Herbst, Rollladenkasten]
tagline: { en: Winters in lofts, de: Überwintert im Dach }
summary:
  en: They are only sheltering. It is not a hygiene problem.
  de: Sie suchen nur Schutz. Das ist kein Hygieneproblem.
appearance:
  en: A dark grey, sluggish fly of 6–10 mm with golden hairs behind the head. At rest its wings overlap.
  de: Dunkelgraue, träge Fliege von 6–10 mm mit goldenen Härchen hinter dem Kopf. In Ruhe liegen die Flügel übereinander.
life_cycle:
  en: The larvae develop in earthworms outdoors. Adults gather in buildings for the winter but never breed there.
  de: Die Larven entwickeln sich draußen in Regenwürmern. Die Fliegen überwintern in Gebäuden, vermehren sich dort aber nicht.
signs:
  en: Dozens or hundreds in window frames and lofts, waking on sunny winter days.
  de: Dutzende bis Hunderte in Fensterfalzen und auf Dachböden, die an sonnigen Wintertagen erwachen.
control:
  en: Let them out and close their ways in. Spraying leaves dead flies in cavities, where they feed beetles.
  de: Lassen Sie sie hinaus und schließen Sie die Zugänge. Nach dem Sprühen liegen tote Fliegen in Hohlräumen und ernähren Käfer.
risk_to_people:
  en: They do not bite and have no interest in food.
  de: Sie stechen nicht und gehen nicht an Lebensmittel.
risk_to_pets:
  en: None. They do not lay eggs on animals.
  de: Keine. Sie legen keine Eier an Haustiere.
cause:
  en: A sunny wall or roof near meadows, with gaps to crawl into.
  de: Eine sonnige Fassade oder ein Dach nahe Wiesen, mit Spalten zum Hineinkriechen.
duration:
  en: They leave by April, but often pick the same house each autumn.
  de: Bis April ziehen sie ab, wählen aber oft jeden Herbst dasselbe Haus.
professional_help:
  en: For thousands every year, have the roof joints sealed, after a check for bats and birds.
  de: Sind es jährlich Tausende, lassen Sie die Dachanschlüsse abdichten, nach einer Prüfung auf Fledermäuse und Vögel.
look_alikes:
  - pest_id: house-fly
    difference: { en: "Brisk, with four dark stripes; lands on food", de: "Flink, vier dunkle Streifen; geht an Speisen" }
  - pest_id: blow-fly
    difference: { en: Metallic blue or green, de: Metallisch blau oder grün }
immediate_steps:
  - id: let-them-out
    title: { en: Let them out, de: Hinauslassen }
    detail: { en: "Open the windows on a sunny day and brush them from the frames.", de: "Öffnen Sie an einem sonnigen Tag die Fenster und kehren Sie die Falze aus." }
  - id: clear-dead-flies
    title: { en: Clear dead flies, de: Tote Fliegen entfernen }
    detail: { en: "Vacuum sills and light fittings. Do not vacuum where there are mouse or bat droppings.", de: "Saugen Sie Fensterbänke und Lampen ab. Saugen Sie nicht, wo Mäuse- oder Fledermauskot liegt." }
prevention_steps:
  - id: seal-frames-in-summer
    title: { en: Seal frames in summer, de: Im Sommer abdichten }
    detail: { en: "Renew window seals by August. Leave gaps that bats or birds use open.", de: "Erneuern Sie Fensterdichtungen bis August. Lassen Sie Spalten offen, die Fledermäuse oder Vögel nutzen." }
  - id: seal-loft-hatch
    title: { en: Seal the loft hatch, de: Bodenluke abdichten }
    detail: { en: "A foam strip keeps them out of the rooms below.", de: "Ein Dichtband hält sie aus den Wohnräumen fern." }
follow_up:
  count_method: sighting
  check_days: [7, 21, 42, 84]
  clear_after_days: 42
  escalate_after_days: 84
  instruction:
    en: On a sunny day, count the live flies at the worst window.
    de: Zählen Sie an einem sonnigen Tag die lebenden Fliegen am stärksten betroffenen Fenster.
  next_step:
    en: Watch where they enter the room, often at shutter belts or ceiling lights.
    de: Beobachten Sie, wo sie ins Zimmer kommen, oft an Rollladengurten oder Deckenleuchten.
