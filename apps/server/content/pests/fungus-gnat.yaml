id: fungus-gnat
scientific_name: Sciaridae
taxa: [Sciaridae, Bradysia, Lycoriella, Sciara]
category: garden
verdict: nuisance
legal_status: general
min_size_mm: 2
max_size_mm: 4
name: { en: Fungus gnat, de: Trauermücke }
aliases:
  en: [sciarid fly, compost fly, soil gnat]
  de: [Trauerfliege, Blumenfliege]
search_terms:
  en: [houseplants, potting soil, seedlings, black flies]
  de: [Zimmerpflanzen, Blumenerde, Sämlinge, schwarze Fliegen]
tagline: { en: Breeds in wet soil, de: Mag nasse Erde }
summary:
  en: A sign of wet potting soil. Water less.
  de: Ein Zeichen für nasse Blumenerde. Gießen Sie weniger.
appearance:
  en: A slender black midge of 2–4 mm with long legs and smoky wings. It runs over the soil and flies unsteadily.
  de: Eine schlanke schwarze Mücke von 2–4 mm mit langen Beinen und dunklen Flügeln. Sie läuft über die Erde und fliegt taumelnd.
life_cycle:
  en: The larvae feed on fungi and fine roots. A generation takes 3–4 weeks, and adults live about a week.
  de: Die Larven fressen Pilze und feine Wurzeln. Eine Generation dauert 3–4 Wochen, die Mücken leben etwa eine Woche.
signs:
  en: Gnats rise when you water. Glassy larvae with black heads lie in the topsoil.
  de: Beim Gießen fliegen Mücken auf. In der oberen Erde liegen glasige Larven mit schwarzem Kopf.
control:
  en: Dry soil breaks the cycle. If that is not enough, water Steinernema feltiae nematodes into every pot.
  de: Trockene Erde unterbricht den Kreislauf. Reicht das nicht, gießen Sie Nematoden der Art Steinernema feltiae in jeden Topf.
risk_to_people:
  en: They cannot bite. Only seedlings and cuttings suffer.
  de: Sie stechen nicht. Nur Sämlinge und Stecklinge leiden.
risk_to_pets:
  en: None. Keep sticky cards away from cats and cage birds.
  de: Keine. Halten Sie Gelbtafeln von Katzen und Vögeln fern.
cause:
  en: They come with new plants or compost and multiply where it stays moist.
  de: Sie kommen mit neuen Pflanzen oder Erde und vermehren sich, wo es feucht bleibt.
duration:
  en: Allow 4–6 weeks.
  de: Rechnen Sie mit 4–6 Wochen.
professional_help:
  en: Only if they persist with no plants nearby, which can mean hidden damp.
  de: Nur wenn sie ohne Pflanzen bleiben, denn das kann auf versteckte Feuchte hinweisen.
look_alikes:
  - pest_id: fruit-fly
    difference: { en: "Tan and plump, with red eyes", de: "Gelbbraun und rundlich, rote Augen" }
  - pest_id: drain-fly
    difference: { en: "Furry, and sits near drains", de: "Pelzig, sitzt an Abflüssen" }
  - pest_id: scuttle-fly
    difference: { en: "Humped, with short antennae", de: "Buckelig, mit kurzen Fühlern" }
immediate_steps:
  - id: dry-soil
    title: { en: Let the soil dry, de: Erde abtrocknen lassen }
    detail: { en: "Wait until the top 3 cm are dry before watering.", de: "Gießen Sie erst, wenn die oberen 3 cm trocken sind." }
  - id: set-monitors
    title: { en: Add yellow sticky cards, de: Gelbtafeln stecken }
    detail: { en: "Use them indoors only. They show which pot is worst.", de: "Nur in Innenräumen. Sie zeigen, welcher Topf am stärksten befallen ist." }
prevention_steps:
  - id: water-below
    title: { en: Water from below, de: Von unten gießen }
    detail: { en: "Empty the saucer after 20 minutes.", de: "Leeren Sie den Untersetzer nach 20 Minuten." }
  - id: cover-soil
    title: { en: Cover the soil, de: Erde abdecken }
    detail: { en: "A 1–2 cm layer of sand hinders egg laying.", de: "Eine Sandschicht von 1–2 cm erschwert die Eiablage." }
follow_up:
  count_method: trap
  check_days: [7, 14, 28, 42, 56]
  clear_after_days: 21
  escalate_after_days: 56
  instruction:
    en: Count the new gnats on the yellow cards.
    de: Zählen Sie die neuen Mücken auf den Gelbtafeln.
  next_step:
    en: Repot the worst plant and apply nematodes to all the pots on the same day. They need slightly moist soil, so stop drying it out.
    de: Topfen Sie die am stärksten befallene Pflanze um und geben Sie am selben Tag Nematoden in alle Töpfe. Diese brauchen leicht feuchte Erde, lassen Sie sie also nicht mehr austrocknen.
