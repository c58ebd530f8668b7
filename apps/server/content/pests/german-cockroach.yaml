id: german-cockroach
scientific_name: Blattella germanica
taxa: [Blattella germanica]
category: hygiene
verdict: act_today
legal_status: general
min_size_mm: 3
max_size_mm: 16
name: { en: German cockroach, de: Deutsche Schabe }
aliases:
  en: [roach, German roach, steam fly]
  de: [Kakerlake, Hausschabe, Küchenschabe]
search_terms:
  en: [kitchen, fridge, dishwasher, night, two stripes, egg case]
  de: [Küche, Kühlschrank, Spülmaschine, nachts, zwei Streifen, Eipaket]
tagline: { en: Spreads germs, de: Verbreitet Keime }
summary:
  en: Breeds fast and soils food. Call a pest controller.
  de: Vermehrt sich schnell und verunreinigt Essen. Rufen Sie einen Fachbetrieb.
appearance:
  en: Tan and 11–16 mm long, with two dark stripes behind the head. It flees light and does not fly. The young are dark with a pale centre.
  de: Gelbbraun, 11–16 mm lang, mit zwei dunklen Streifen hinter dem Kopf. Sie flieht vor Licht und fliegt nicht. Jungtiere sind dunkel mit heller Mitte.
life_cycle:
  en: A female carries a case of 30–40 eggs until they hatch. The young mature in 2–3 months.
  de: Das Weibchen trägt ein Paket mit 30–40 Eiern bis zum Schlupf. Die Jungen sind nach 2–3 Monaten erwachsen.
signs:
  en: Specks like ground pepper in hinges, ribbed egg cases and a stale smell near warm appliances.
  de: Kot wie gemahlener Pfeffer an Scharnieren, gerippte Eipakete und muffiger Geruch an warmen Geräten.
control:
  en: Rule out the harmless wood cockroach, then have gel bait applied professionally. Do not spray or fog, which scatters them and spoils the bait.
  de: Schließen Sie die harmlose Waldschabe aus und lassen Sie dann Gelköder ausbringen. Sprays und Vernebler verteilen die Tiere und verderben den Köder.
risk_to_people:
  en: They can carry germs onto food, and their droppings can trigger asthma.
  de: Sie können Keime auf Lebensmittel tragen, und ihr Kot kann Asthma auslösen.
risk_to_pets:
  en: They contaminate bowls. Tell the pest controller about your pets.
  de: Sie verunreinigen Näpfe. Nennen Sie dem Fachbetrieb Ihre Haustiere.
cause:
  en: They arrive in boxes and used appliances, or along pipes from other flats.
  de: Sie kommen mit Kartons und gebrauchten Geräten oder entlang von Rohren aus anderen Wohnungen.
duration:
  en: Usually 6–12 weeks, with at least two visits.
  de: Meist 6–12 Wochen mit mindestens zwei Terminen.
professional_help:
  en: Always. The adjoining flats need checking too.
  de: Immer. Auch die Nachbarwohnungen müssen geprüft werden.
look_alikes:
  - pest_id: amber-wood-cockroach
    difference: { en: "No stripes, and flies by day", de: "Ohne Streifen, fliegt am Tag" }
  - pest_id: brown-banded-cockroach
    difference: { en: "Pale bands across the body", de: "Helle Querbinden auf dem Körper" }
  - pest_id: oriental-cockroach
    difference: { en: "Nearly black and twice the size", de: "Fast schwarz und doppelt so groß" }
immediate_steps:
  - id: call-professional
    title: { en: Report it today, de: Heute melden }
    detail: { en: "Keep a specimen. Write to your landlord, or book a pest controller if you own.", de: "Bewahren Sie ein Tier auf. Schreiben Sie dem Vermieter oder beauftragen Sie als Eigentümer einen Fachbetrieb." }
  - id: remove-food
    title: { en: Remove food and water, de: Futter und Wasser entziehen }
    detail: { en: "Seal food, empty the bin and dry the sink each night.", de: "Verschließen Sie Lebensmittel, leeren Sie den Müll und trocknen Sie abends die Spüle." }
  - id: set-monitors
    title: { en: Put out sticky traps, de: Klebefallen aufstellen }
    detail: { en: "Place them by the fridge and dishwasher and under the sink.", de: "Stellen Sie sie an Kühlschrank und Spülmaschine und unter die Spüle." }
prevention_steps:
  - id: seal-pipes
    title: { en: Seal around pipes, de: Rohrdurchgänge abdichten }
    detail: { en: "Fix dripping joints at the same time.", de: "Reparieren Sie dabei auch tropfende Anschlüsse." }
  - id: inspect-appliances
    title: { en: Check used appliances, de: Gebrauchte Geräte prüfen }
    detail: { en: "Look for specks near the motor before bringing one in.", de: "Suchen Sie vor dem Aufstellen am Motor nach Kotspuren." }
follow_up:
  count_method: trap
  check_days: [3, 7, 14, 28, 42, 56, 84]
  clear_after_days: 42
  escalate_after_days: 14
  instruction:
    en: Count the new cockroaches on all traps, including the young.
    de: Zählen Sie die neuen Schaben auf allen Fallen, auch Jungtiere.
  next_step:
    en: Ask for a repeat treatment that covers the pipe shafts and adjoining flats.
    de: Verlangen Sie eine Nachbehandlung, die Schächte und Nachbarwohnungen einschließt.
