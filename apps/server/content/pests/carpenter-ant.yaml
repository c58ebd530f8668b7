id: carpenter-ant
scientific_name: Camponotus spp.
taxa: [Camponotus, Camponotus ligniperda, Camponotus herculeanus, Camponotus pennsylvanicus, Camponotus modoc]
category: wood
verdict: act_soon
legal_status: general
min_size_mm: 6
max_size_mm: 18
name: { en: Carpenter ant, de: Rossameise }
aliases:
  en: [black carpenter ant, big black ant]
  de: [Holzameise, Riesenameise, Zimmermannsameise]
search_terms:
  en: [shavings, beams, damp wood, large ants, rustling]
  de: [Späne, Balken, feuchtes Holz, große Ameisen, Rascheln]
tagline: { en: Hollows out timber, de: Höhlt Holz aus }
summary:
  en: A nest in the house can weaken timber and often points to damp.
  de: Ein Nest im Haus kann Holz schwächen und weist oft auf Feuchte hin.
appearance:
  en: A very large ant of 6–18 mm, black or partly red-brown, with an evenly arched back. Workers vary in size.
  de: Eine sehr große Ameise von 6–18 mm, schwarz oder teils rotbraun, mit gleichmäßig gewölbtem Rücken. Die Arbeiterinnen sind verschieden groß.
life_cycle:
  en: Colonies grow for years and form branch nests. Winged ants swarm in spring.
  de: Die Völker wachsen über Jahre und bilden Zweignester. Geflügelte Tiere schwärmen im Frühjahr.
signs:
  en: Coarse shavings with ant parts, rustling in walls, and large ants indoors in winter.
  de: Grobe Späne mit Ameisenteilen, Rascheln in der Wand und große Ameisen im Winter im Haus.
control:
  en: Find the nest and repair the damp. Do not spray the trails, as that leaves the colony alive.
  de: Finden Sie das Nest und beheben Sie die Feuchte. Besprühen Sie die Straßen nicht, denn das Volk überlebt das.
risk_to_people:
  en: They can pinch but do not sting. Hollowed beams lose strength.
  de: Sie zwicken, stechen aber nicht. Ausgehöhlte Balken verlieren Tragkraft.
risk_to_pets:
  en: A nip at most. Keep any bait out of reach.
  de: Höchstens ein Zwicken. Köder müssen unerreichbar stehen.
cause:
  en: Damp wood or insulation, often near a parent nest in a tree.
  de: Feuchtes Holz oder Dämmung, oft nahe einem Mutternest im Baum.
duration:
  en: Expect 2–3 months, and check again next spring.
  de: Rechnen Sie mit 2–3 Monaten und prüfen Sie im Frühjahr erneut.
professional_help:
  en: For ants in beams, call an independent timber surveyor first, then a pest controller.
  de: Rufen Sie bei Ameisen in Balken zuerst einen unabhängigen Holzsachverständigen, dann den Schädlingsbekämpfer.
look_alikes:
  - pest_id: wood-ant
    difference: { en: "Protected in Germany; dipped back, mound of needles", de: "In Deutschland geschützt; eingesattelter Rücken, Nadelhügel" }
  - pest_id: subterranean-termite
    difference: { en: "No waist, straight antennae, mud tubes", de: "Keine Taille, gerade Fühler, Erdröhren" }
  - pest_id: brown-tree-ant
    difference: { en: "Only 2.5–4 mm, pale in front", de: "Nur 2,5–4 mm, vorn hell" }
immediate_steps:
  - id: follow-trail
    title: { en: Follow the trail, de: Der Straße folgen }
    detail: { en: Watch after dusk where they go. A needle mound means protected wood ants., de: "Beobachten Sie abends, wohin sie laufen. Ein Nadelhügel bedeutet geschützte Waldameisen." }
  - id: look-for-damp
    title: { en: Look for damp, de: Feuchte suchen }
    detail: { en: "Check window frames, gutters and wood near pipes.", de: "Prüfen Sie Fensterrahmen, Rinnen und Holz an Leitungen." }
  - id: have-timber-checked
    title: { en: Have the timber checked, de: Holz prüfen lassen }
    detail: { en: "Keep ants and shavings for the surveyor, and tell your landlord.", de: Heben Sie Tiere und Späne für den Sachverständigen auf und informieren Sie den Vermieter. }
prevention_steps:
  - id: replace-rotten-wood
    title: { en: Replace rotten wood, de: Morsches Holz ersetzen }
    detail: { en: "Fix the leak first, or they will return.", de: "Beheben Sie zuerst das Leck, sonst kommen sie wieder." }
  - id: keep-wood-off-walls
    title: { en: Keep wood off the walls, de: Holz vom Haus fernhalten }
    detail: { en: Move log piles and cut back branches., de: Versetzen Sie Holzstapel und kürzen Sie Äste. }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 56, 120, 365]
  clear_after_days: 365
  escalate_after_days: 28
  instruction:
    en: Count the ants at one spot for five minutes after dusk.
    de: Zählen Sie abends fünf Minuten lang die Ameisen an einer Stelle.
  next_step:
    en: Have a professional search for the parent nest outdoors.
    de: Lassen Sie einen Fachbetrieb draußen das Mutternest suchen.
