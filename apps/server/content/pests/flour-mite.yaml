id: flour-mite
scientific_name: Acarus siro
taxa: [Acarus siro, Acaridae, Tyrophagus, Glycyphagus]
category: food
verdict: act_soon
legal_status: general
min_size_mm: 0.3
max_size_mm: 0.6
name: { en: Flour mite, de: Mehlmilbe }
aliases:
  en: [grain mite, storage mite, mould mite]
  de: [Vorratsmilbe, Modermilbe, Futtermilbe]
search_terms:
  en: [moving dust, flour, pet food, sweet smell, damp]
  de: [wandernder Staub, Mehl, Tierfutter, süßlich, feucht]
tagline: { en: Looks like dust, de: Wirkt wie Staub }
summary:
  en: Your stores are too damp. Discard what is affected.
  de: Ihre Vorräte sind zu feucht. Entsorgen Sie Befallenes.
appearance:
  en: Whitish specks of 0.3–0.6 mm. In numbers they look like beige dust that slowly moves.
  de: Weißliche Pünktchen von 0,3–0,6 mm. In Massen wirken sie wie beiger Staub, der sich langsam bewegt.
life_cycle:
  en: A generation takes 2–4 weeks in humid air. A resting stage can outlast dry spells.
  de: Eine Generation braucht in feuchter Luft 2–4 Wochen. Ein Dauerstadium übersteht Trockenphasen.
signs:
  en: A film on packets that returns after wiping, and a sweetish smell.
  de: Ein Belag auf Packungen, der nach dem Wischen wiederkommt, und süßlicher Geruch.
control:
  en: Remove the source and keep the humidity below 60%. Use no insecticide near food.
  de: Entfernen Sie die Quelle und halten Sie die Luftfeuchte unter 60 %. Kein Insektizid bei Lebensmitteln.
risk_to_people:
  en: They do not bite. Infested food can cause allergic reactions, even after baking.
  de: Sie beißen nicht. Befallene Lebensmittel können Allergien auslösen, auch nach dem Backen.
risk_to_pets:
  en: Infested feed can cause itching or diarrhoea.
  de: Befallenes Futter kann Juckreiz oder Durchfall auslösen.
cause:
  en: Flour, cereal or dry pet food kept in humid air.
  de: Mehl, Flocken oder Trockenfutter in feuchter Luft.
duration:
  en: A dry, empty cupboard is usually clear in 2–3 weeks.
  de: Ein trockener, leerer Schrank ist meist nach 2–3 Wochen frei.
professional_help:
  en: If they persist for six weeks, have the wall behind the cupboard checked for damp.
  de: Bleiben sie sechs Wochen, lassen Sie die Wand hinter dem Schrank auf Feuchte prüfen.
look_alikes:
  - pest_id: booklouse
    difference: { en: "1–2 mm, six legs, runs in jerks", de: "1–2 mm, sechs Beine, läuft ruckartig" }
  - pest_id: house-dust-mite
    difference: { en: Invisible; lives in bedding, de: Unsichtbar; lebt im Bett }
immediate_steps:
  - id: discard-affected-food
    title: { en: Discard affected food, de: Befallenes entsorgen }
    detail: { en: Bag it where it stands. Freeze clean-looking packs for 7 days at −18 °C., de: Tüten Sie es vor Ort ein. Unauffällige Packungen 7 Tage bei −18 °C einfrieren. }
  - id: clean-and-dry-shelves
    title: { en: Clean and dry shelves, de: "Fächer reinigen, trocknen" }
    detail: { en: "Vacuum, wash with hot soapy water and leave open for two days.", de: "Saugen, heiß mit Spülmittel auswischen und zwei Tage offen lassen." }
prevention_steps:
  - id: keep-stores-dry
    title: { en: Keep stores dry, de: Trocken lagern }
    detail: { en: "Use sealed jars, away from steam and cold walls.", de: "Nutzen Sie dichte Gläser, fern von Dampf und kalten Wänden." }
  - id: buy-smaller-bags
    title: { en: Buy smaller bags, de: Kleinere Packungen kaufen }
    detail: { en: Use up pet food within about a month., de: Verbrauchen Sie Tierfutter in etwa einem Monat. }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 42]
  clear_after_days: 21
  escalate_after_days: 42
  instruction:
    en: Leave black card on each shelf overnight and count the cards with moving specks.
    de: Legen Sie über Nacht schwarzen Karton in jedes Fach und zählen Sie die Kartons mit wandernden Pünktchen.
  next_step:
    en: Run a dehumidifier and look for spills behind the units.
    de: Nutzen Sie einen Entfeuchter und suchen Sie hinter den Schränken nach Resten.
