id: common-furniture-beetle
scientific_name: Anobium punctatum
taxa: [Anobium punctatum]
category: wood
verdict: act_soon
legal_status: general
min_size_mm: 3
max_size_mm: 5
name: { en: Woodworm, de: Holzwurm }
aliases:
  en: [common furniture beetle, furniture beetle, house borer]
  de: [Gemeiner Nagekäfer, Möbelkäfer, Pochkäfer]
search_terms:
  en: [small holes, wood dust, antique, beams, floorboards]
  de: [kleine Löcher, Bohrmehl, Antiquität, Balken, Dielen]
tagline: { en: Bores into wood, de: Bohrt im Holz }
summary:
  en: First find out whether the holes are old or active.
  de: Klären Sie zuerst, ob die Löcher alt sind oder der Befall lebt.
appearance:
  en: A dark brown beetle of 3–5 mm with a hood-like hump over its head. The curved white larvae stay inside the wood.
  de: Ein dunkelbrauner Käfer von 3–5 mm mit kapuzenartigem Buckel über dem Kopf. Die gekrümmten weißen Larven bleiben im Holz.
life_cycle:
  en: Larvae tunnel for 2–5 years. The beetles leave from May to August and often lay on the same wood.
  de: Die Larven bohren 2–5 Jahre. Die Käfer schlüpfen von Mai bis August und legen oft wieder am selben Holz.
signs:
  en: Round holes of 1–2 mm. Pale edges and fresh, gritty dust mean activity, while dark holes are usually old.
  de: Runde Löcher von 1–2 mm. Helle Ränder und frisches, körniges Mehl zeigen Aktivität, dunkle Löcher sind meist alt.
control:
  en: "Dry wood starves them: they rarely last below 10–12% wood moisture. A specialist can heat furniture to 55 °C in the core for an hour. Old holes need no treatment."
  de: "Trockenes Holz hungert sie aus: Unter 10–12 % Holzfeuchte halten sie sich selten. Ein Fachbetrieb kann Möbel eine Stunde auf 55 °C im Kern erwärmen. Alte Löcher brauchen keine Behandlung."
risk_to_people:
  en: No health risk. Years of damage can weaken stairs and beams.
  de: Keine Gesundheitsgefahr. Jahrelanger Fraß kann Treppen und Balken schwächen.
risk_to_pets:
  en: None from the beetle. Wood preservatives can harm pets and roosting bats.
  de: Keine durch den Käfer. Holzschutzmittel können Haustieren und Fledermäusen schaden.
cause:
  en: Cool, slightly damp wood, or an infested antique brought indoors.
  de: Kühles, leicht feuchtes Holz oder ein befallenes altes Möbelstück.
duration:
  en: Heat works in a day, drying takes years. One summer without new holes is a good sign.
  de: Wärme wirkt an einem Tag, Trocknen braucht Jahre. Ein Sommer ohne neue Löcher ist ein gutes Zeichen.
professional_help:
  en: Ask an independent timber surveyor about any load-bearing wood or oval holes.
  de: Fragen Sie bei tragendem Holz oder ovalen Löchern einen unabhängigen Holzsachverständigen.
look_alikes:
  - pest_id: house-longhorn
    difference: { en: "Oval holes of 5–10 mm in softwood", de: "Ovale Löcher von 5–10 mm in Nadelholz" }
  - pest_id: powderpost-beetle
    difference: { en: "Talc-fine dust from new hardwood", de: "Puderfeines Mehl aus neuem Laubholz" }
  - pest_id: deathwatch-beetle
    difference: { en: "Holes of 3–4 mm in old, damp oak", de: "Löcher von 3–4 mm in alter, feuchter Eiche" }
  - pest_id: biscuit-beetle
    difference: { en: "Redder, with holes in food packets", de: "Rötlicher, Löcher in Packungen" }
immediate_steps:
  - id: test-activity
    title: { en: Test for fresh dust, de: Auf frisches Mehl prüfen }
    detail: { en: "Clean up, mark the holes and lay dark paper underneath, ideally in summer.", de: "Säubern Sie die Stelle, markieren Sie die Löcher und legen Sie dunkles Papier darunter, am besten im Sommer." }
  - id: dry-wood
    title: { en: Get the wood dry, de: Holz trocknen }
    detail: { en: "Move furniture to a heated room, apart from other untreated wood.", de: "Stellen Sie Möbel in einen geheizten Raum, getrennt von anderem unbehandeltem Holz." }
prevention_steps:
  - id: fix-damp
    title: { en: Deal with damp, de: Feuchte beseitigen }
    detail: { en: "Repair leaks and keep vents under floors clear.", de: "Reparieren Sie Lecks und halten Sie Lüftungen unter Böden frei." }
  - id: finish-wood
    title: { en: Finish bare wood, de: Rohes Holz versiegeln }
    detail: { en: "Once it is clear, varnish or wax leaves fewer places for eggs.", de: "Nach dem Befall lassen Lack oder Wachs weniger Platz für Eier." }
follow_up:
  count_method: sighting
  check_days: [14, 28, 56, 120, 240, 365]
  clear_after_days: 365
  escalate_after_days: 56
  instruction:
    en: Count the new holes and fresh dust heaps, then mark and clear them.
    de: Zählen Sie neue Löcher und frische Häufchen. Markieren und säubern Sie die Stellen.
  next_step:
    en: Have the wood moisture measured and ask about heat treatment.
    de: Lassen Sie die Holzfeuchte messen und fragen Sie nach einer Wärmebehandlung.
