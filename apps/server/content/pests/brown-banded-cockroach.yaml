id: brown-banded-cockroach
scientific_name: Supella longipalpa
taxa: [Supella longipalpa]
category: hygiene
verdict: act_today
legal_status: general
min_size_mm: 10
max_size_mm: 14
name: { en: Brown-banded cockroach, de: Braunbandschabe }
aliases:
  en: [furniture cockroach, TV roach, brownbanded roach]
  de: [Möbelschabe, Braunband-Schabe]
search_terms:
  en: [electronics, furniture, picture frames, bedroom, egg cases]
  de: [Elektrogeräte, Möbel, Bilderrahmen, Schlafzimmer, Eipakete]
tagline: { en: Hides in furniture, de: Sitzt in Möbeln }
summary:
  en: It breeds in every warm room. Call a professional.
  de: Sie vermehrt sich in jedem warmen Raum. Holen Sie Fachleute.
appearance:
  en: Light brown, 10–14 mm, with two pale cross-bands and a dark, bell-shaped patch behind the head.
  de: Hellbraun, 10–14 mm, mit zwei hellen Querbinden und dunklem, glockenförmigem Fleck hinter dem Kopf.
life_cycle:
  en: Females glue cases of about 16 eggs to furniture. From egg to adult takes 3–9 months.
  de: Die Weibchen kleben Pakete mit etwa 16 Eiern an Möbel. Vom Ei zum erwachsenen Tier dauert es 3–9 Monate.
signs:
  en: Dark specks and 5 mm egg cases high on walls, behind pictures and in appliances.
  de: Dunkle Kotpunkte und 5 mm lange Eipakete oben an Wänden, hinter Bildern und in Geräten.
control:
  en: Clean, monitor and have gel bait placed in all rooms. Sprays and foggers scatter them and spoil the bait.
  de: Reinigen Sie, stellen Sie Fallen und lassen Sie in allen Räumen Gelköder setzen. Sprays und Vernebler verteilen die Tiere und verderben den Köder.
risk_to_people:
  en: They soil food and can trigger asthma.
  de: Sie verunreinigen Lebensmittel und können Asthma auslösen.
risk_to_pets:
  en: They foul pet food. Tell the technician about your animals.
  de: Sie verschmutzen Futter. Nennen Sie dem Fachbetrieb Ihre Tiere.
cause:
  en: They arrive in used furniture, electronics or luggage.
  de: Sie kommen mit gebrauchten Möbeln, Geräten oder Gepäck.
duration:
  en: Allow 3–4 months, because the eggs hatch slowly.
  de: Rechnen Sie mit 3–4 Monaten, weil die Jungen spät schlüpfen.
professional_help:
  en: Call a certified pest controller now, through your landlord if you rent.
  de: Rufen Sie jetzt einen geprüften Schädlingsbekämpfer, als Mieter über den Vermieter.
look_alikes:
  - pest_id: german-cockroach
    difference: { en: Two lengthwise stripes; stays near water, de: Zwei Längsstreifen; bleibt nahe am Wasser }
  - pest_id: amber-wood-cockroach
    difference: { en: "Harmless; plain amber, active by day", de: "Harmlos; einfarbig bernsteinfarben, tagaktiv" }
  - pest_id: dusky-cockroach
    difference: { en: "Harmless; no cross-bands, comes from outdoors", de: "Harmlos; ohne Querbinden, kommt von draußen" }
immediate_steps:
  - id: report-it-today
    title: { en: Report it today, de: Heute melden }
    detail: { en: Keep a specimen and write to your landlord or a pest controller., de: Heben Sie ein Tier auf und schreiben Sie dem Vermieter oder einem Fachbetrieb. }
  - id: set-traps-high-up
    title: { en: Set traps high up, de: Fallen hoch aufstellen }
    detail: { en: Put sticky traps on shelves and beside warm devices., de: Stellen Sie Klebefallen auf Regale und neben warme Geräte. }
  - id: remove-egg-cases
    title: { en: Remove egg cases, de: Eipakete entfernen }
    detail: { en: Scrape them off and freeze them in a bag for 7 days at −18 °C., de: Kratzen Sie sie ab und frieren Sie sie im Beutel 7 Tage bei −18 °C ein. }
prevention_steps:
  - id: check-used-goods
    title: { en: Check used goods, de: Gebrauchtes prüfen }
    detail: { en: Inspect backs and undersides before bringing them in., de: Prüfen Sie Rück- und Unterseiten vor dem Hereintragen. }
  - id: shut-food-away
    title: { en: Shut food away, de: Essen verschließen }
    detail: { en: Clear crumbs from desks and bedrooms too., de: Entfernen Sie Krümel auch am Schreibtisch und am Bett. }
follow_up:
  count_method: trap
  check_days: [7, 14, 28, 56, 90, 120]
  clear_after_days: 90
  escalate_after_days: 7
  instruction:
    en: Count new cockroaches on all traps, including the young.
    de: Zählen Sie neue Schaben auf allen Fallen, auch Jungtiere.
  next_step:
    en: Ask for a repeat visit that includes neighbouring flats.
    de: Bitten Sie um einen Folgetermin, der Nachbarwohnungen einschließt.
