id: american-cockroach
scientific_name: Periplaneta americana
taxa: [Periplaneta americana, Periplaneta]
category: hygiene
verdict: act_today
legal_status: general
min_size_mm: 30
max_size_mm: 45
name: { en: American cockroach, de: Amerikanische Großschabe }
aliases:
  en: [palmetto bug, water bug, sewer roach, smokybrown cockroach]
  de: [Amerikanische Schabe, Großschabe, große Kakerlake]
search_terms:
  en: [sewer, drain, basement, huge roach]
  de: [Kanal, Abfluss, Keller, riesige Kakerlake]
tagline: { en: Comes from sewers, de: Kommt aus dem Kanal }
summary:
  en: It brings germs from drains. Find its way in.
  de: Sie bringt Keime aus dem Kanal mit. Finden Sie ihren Zugang.
appearance:
  en: Glossy red-brown, 30–45 mm and fully winged, with a yellowish rim behind the head.
  de: Glänzend rotbraun, 30–45 mm, voll geflügelt, mit gelblichem Rand hinter dem Kopf.
life_cycle:
  en: Each egg case holds about 16 eggs and hatches in 6–8 weeks. The young take 6–12 months to mature.
  de: Ein Eipaket enthält etwa 16 Eier. Die Jungen schlüpfen nach 6–8 Wochen und wachsen 6–12 Monate.
signs:
  en: Blunt, ridged droppings, dark 8 mm egg cases and a musty smell near drains.
  de: Stumpfer, gerillter Kot, dunkle Eipakete von 8 mm und muffiger Geruch an Abflüssen.
control:
  en: Close the route from the drains and have bait placed professionally. Foggers only scatter them.
  de: Schließen Sie den Weg aus dem Kanal und lassen Sie Köder fachgerecht setzen. Vernebler verteilen die Tiere nur.
risk_to_people:
  en: It can carry salmonella and trigger asthma.
  de: Sie kann Salmonellen verschleppen und Asthma auslösen.
risk_to_pets:
  en: It fouls bowls and can pass on parasites if eaten.
  de: Sie verschmutzt Näpfe und kann Parasiten übertragen, wenn sie gefressen wird.
cause:
  en: Dry drain traps, broken pipes or warm ducts. In Europe it also arrives in luggage and freight.
  de: Trockene Siphons, defekte Rohre oder warme Schächte. Nach Europa kommt sie auch mit Gepäck und Fracht.
duration:
  en: An established population takes 2–3 months to clear.
  de: Ein fester Befall ist nach 2–3 Monaten getilgt.
professional_help:
  en: Call a certified pest controller for repeated finds, young or egg cases. Tell your landlord.
  de: Rufen Sie bei wiederholten Funden, Jungtieren oder Eipaketen einen geprüften Schädlingsbekämpfer. Informieren Sie den Vermieter.
look_alikes:
  - pest_id: oriental-cockroach
    difference: { en: "Nearly black, with short wings", de: "Fast schwarz, mit kurzen Flügeln" }
  - pest_id: german-cockroach
    difference: { en: "Under 16 mm, with two dark stripes", de: "Unter 16 mm, mit zwei dunklen Streifen" }
immediate_steps:
  - id: fill-drain-traps
    title: { en: Fill the drain traps, de: Siphons füllen }
    detail: { en: Run water into every floor drain and unused basin., de: Lassen Sie Wasser in alle Bodenabläufe und ungenutzten Becken laufen. }
  - id: set-sticky-traps
    title: { en: Set sticky traps, de: Klebefallen aufstellen }
    detail: { en: "Place them by drains, pipes and the boiler.", de: "Stellen Sie sie an Abflüsse, Rohre und Heizung." }
  - id: protect-food
    title: { en: Protect food, de: Lebensmittel schützen }
    detail: { en: Seal it up and wash the surfaces it crossed., de: Verschließen Sie Vorräte und reinigen Sie belaufene Flächen. }
prevention_steps:
  - id: seal-pipe-openings
    title: { en: Seal pipe openings, de: Rohrdurchgänge abdichten }
    detail: { en: Add drain covers and door sweeps., de: Ergänzen Sie Abflussgitter und Türbürsten. }
  - id: dry-cellar
    title: { en: Dry the cellar, de: Keller trocken halten }
    detail: { en: Repair drips and remove damp cardboard., de: Beheben Sie Tropfstellen und entsorgen Sie feuchte Kartons. }
follow_up:
  count_method: trap
  check_days: [3, 7, 14, 28, 56, 90]
  clear_after_days: 56
  escalate_after_days: 7
  instruction:
    en: Count new cockroaches on each trap.
    de: Zählen Sie neue Schaben auf jeder Falle.
  next_step:
    en: Have the sewer connection checked for breaks.
    de: Lassen Sie den Kanalanschluss auf Schäden prüfen.
