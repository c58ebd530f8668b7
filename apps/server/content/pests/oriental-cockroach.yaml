id: oriental-cockroach
scientific_name: Blatta orientalis
taxa: [Blatta orientalis]
category: hygiene
verdict: act_today
legal_status: general
min_size_mm: 20
max_size_mm: 30
name: { en: Oriental cockroach, de: Orientalische Schabe }
aliases:
  en: [water bug, black cockroach, common cockroach]
  de: [Küchenschabe, Kakerlake, Bäckerschabe]
search_terms:
  en: [cellar, drain, black, night, boiler room]
  de: [Keller, Abfluss, schwarz, nachts, Heizungsraum]
tagline: { en: Comes from drains, de: Kommt aus dem Kanal }
summary:
  en: A hygiene pest of cellars and drains. Call a professional.
  de: Ein Hygieneschädling aus Keller und Kanal. Holen Sie einen Fachbetrieb.
appearance:
  en: Nearly black, glossy and 20–30 mm long, with long thread-like antennae. Males have short wings and females only stubs. It cannot fly.
  de: Fast schwarz, glänzend und 20–30 mm lang, mit langen Fadenfühlern. Männchen haben kurze Flügel, Weibchen nur Stummel. Sie fliegt nicht.
life_cycle:
  en: Each egg case holds about 16 eggs and hatches after two months. The young take 6–18 months to mature.
  de: Ein Eipaket enthält etwa 16 Eier, aus denen nach zwei Monaten Junge schlüpfen. Sie sind nach 6–18 Monaten ausgewachsen.
signs:
  en: Insects on the floor at night, a musty smell, and dark egg cases about 10 mm long.
  de: Nachts Tiere am Boden, muffiger Geruch und dunkle, etwa 10 mm lange Eipakete.
control:
  en: Have gel bait applied professionally and broken drains repaired. Sprays and foggers scatter them and spoil the bait.
  de: Lassen Sie Gelköder ausbringen und defekte Abflüsse reparieren. Sprays und Vernebler verteilen die Tiere und verderben die Köder.
risk_to_people:
  en: They carry germs such as salmonella from drains to food, and can worsen asthma.
  de: Sie tragen Keime wie Salmonellen vom Abfluss auf Lebensmittel und können Asthma verschlimmern.
risk_to_pets:
  en: They contaminate food bowls. Keep pets away from bait and dead cockroaches.
  de: Sie verunreinigen Näpfe. Halten Sie Tiere von Ködern und toten Schaben fern.
cause:
  en: Broken pipes, dry floor drains and warm, damp service ducts.
  de: Defekte Rohre, ausgetrocknete Bodenabläufe und warme, feuchte Versorgungsschächte.
duration:
  en: Usually 2–4 months, because egg cases go on hatching.
  de: Meist 2–4 Monate, weil aus Eipaketen noch Junge schlüpfen.
professional_help:
  en: As soon as the species is confirmed. The whole building needs checking.
  de: Sobald die Art bestätigt ist. Das ganze Haus muss geprüft werden.
look_alikes:
  - pest_id: ground-beetle
    difference: { en: "Hard wing cases, head clearly visible", de: "Harte Flügeldecken, Kopf gut sichtbar" }
  - pest_id: mealworm-beetle
    difference: { en: "Slow, with short beaded antennae", de: "Langsam, mit kurzen Perlschnurfühlern" }
  - pest_id: american-cockroach
    difference: { en: "Larger, red-brown and fully winged", de: "Größer, rotbraun und voll geflügelt" }
  - pest_id: german-cockroach
    difference: { en: "Small and tan, with two dark stripes", de: "Klein und hellbraun, mit zwei dunklen Streifen" }
immediate_steps:
  - id: report-it-today
    title: { en: Report it today, de: Heute melden }
    detail: { en: "Keep a specimen. Write to your landlord, or book a pest controller if you own the home.", de: "Heben Sie ein Tier auf. Schreiben Sie dem Vermieter oder beauftragen Sie als Eigentümer einen Fachbetrieb." }
  - id: set-sticky-traps
    title: { en: Set sticky traps, de: Klebefallen aufstellen }
    detail: { en: "Place them indoors on the floor by drains, pipes and the boiler.", de: "Stellen Sie sie drinnen am Boden neben Abläufe, Rohre und Heizung." }
  - id: remove-food-and-water
    title: { en: Remove food and water, de: Futter und Wasser entziehen }
    detail: { en: "Seal food, take the rubbish out and empty pet bowls overnight.", de: "Verschließen Sie Vorräte, bringen Sie den Müll hinaus und leeren Sie Näpfe über Nacht." }
prevention_steps:
  - id: keep-drain-traps-filled
    title: { en: Keep drain traps filled, de: Siphons gefüllt halten }
    detail: { en: "Pour water into unused drains weekly and fit fine grates.", de: "Gießen Sie wöchentlich Wasser in ungenutzte Abläufe und setzen Sie feine Gitter ein." }
  - id: seal-around-pipes
    title: { en: Seal around pipes, de: Rohrdurchführungen abdichten }
    detail: { en: "Close wall gaps and fit a strip under the cellar door.", de: "Schließen Sie Wandspalten und dichten Sie die Kellertür unten ab." }
follow_up:
  count_method: trap
  check_days: [3, 7, 14, 28, 56, 84, 120]
  clear_after_days: 70
  escalate_after_days: 3
  instruction:
    en: Count the new cockroaches on all the traps, including small ones.
    de: Zählen Sie die neuen Schaben auf allen Fallen, auch die kleinen.
  next_step:
    en: Ask for another treatment and a camera inspection of the drains.
    de: Bitten Sie um eine Nachbehandlung und eine Kamerauntersuchung der Abwasserrohre.
