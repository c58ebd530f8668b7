id: mealworm
scientific_name: Tenebrio molitor
taxa: [Tenebrio molitor, Tenebrio obscurus]
category: food
verdict: act_soon
legal_status: general
min_size_mm: 3
max_size_mm: 30
adult_id: mealworm-beetle
name: { en: Mealworm, de: Mehlwurm }
aliases:
  en: [yellow mealworm, mealworm beetle larva]
  de: [Mehlkäferlarve]
search_terms:
  en: [hard worm, yellow-brown, bran, chicken feed, live food]
  de: [harter Wurm, gelbbraun, Kleie, Hühnerfutter, Futtertier]
tagline: { en: Lives in old grain, de: Lebt in altem Korn }
summary:
  en: A beetle larva from stale flour, feed or a bird's nest.
  de: Eine Käferlarve aus altem Mehl, Futter oder einem Vogelnest.
appearance:
  en: Hard, smooth and up to 30 mm long, with yellow-brown rings and six small legs at the front. It spins no silk.
  de: Hart, glatt und bis 30 mm lang, mit gelbbraunen Ringen und sechs kleinen Beinen vorn. Er spinnt keine Fäden.
life_cycle:
  en: It moults many times over 4–12 months, then wanders, pupates and becomes a dark beetle.
  de: Er häutet sich in 4–12 Monaten viele Male, wandert dann ab, verpuppt sich und wird zu einem dunklen Käfer.
signs:
  en: Papery skins and sand-like droppings at the bottom of a sack, or single larvae below a ceiling gap.
  de: Papierartige Häute und sandiger Kot unten im Sack oder einzelne Larven unter einem Deckenspalt.
control:
  en: Remove what they live in and clean up. Moth traps and Trichogramma do nothing against them.
  de: Entfernen Sie die Quelle und reinigen Sie gründlich. Mottenfallen und Schlupfwespen wirken bei ihnen nicht.
risk_to_people:
  en: They do not bite. Do not eat infested food. Their dust can trigger allergies.
  de: Sie beißen nicht. Essen Sie nichts Befallenes. Ihr Staub kann Allergien auslösen.
risk_to_pets:
  en: Eating one does little harm, but the feed around them may be mouldy.
  de: Ein gefressener schadet kaum, das Futter um sie herum kann aber schimmlig sein.
cause:
  en: Forgotten, slightly damp cereals, old nests, or a spilt tub of live food.
  de: Vergessenes, leicht feuchtes Getreide, alte Nester oder eine umgekippte Dose Lebendfutter.
duration:
  en: Most go with the source. Watch for beetles for 2–3 months.
  de: Die meisten verschwinden mit der Quelle. Achten Sie noch 2–3 Monate auf Käfer.
professional_help:
  en: If they keep dropping from a ceiling, or persist for three months.
  de: Wenn sie weiter aus der Decke fallen oder nach drei Monaten noch da sind.
look_alikes:
  - pest_id: food-moth-larva
    difference: { en: "Soft and cream, and spins webs", de: "Weich und cremefarben, spinnt Fäden" }
  - pest_id: fur-beetle-larva
    difference: { en: "Smaller, with a tail brush", de: "Kleiner, mit Haarschweif" }
immediate_steps:
  - id: discard-infested-grain
    title: { en: Discard infested grain, de: Befallenes entsorgen }
    detail: { en: "Check the bottom of each sack. Freeze clean-looking stock for 7 days at −18 °C.", de: "Prüfen Sie jeden Sack bis zum Boden. Frieren Sie Unauffälliges 7 Tage bei −18 °C ein." }
  - id: clean-dark-corners
    title: { en: Clean dark corners, de: Dunkle Ecken reinigen }
    detail: { en: "Vacuum spilt feed behind bins and cages. Mouse or bird droppings must be wiped up wet instead.", de: "Saugen Sie Futterreste hinter Tonnen und Käfigen auf. Mäuse- oder Vogelkot nehmen Sie stattdessen feucht auf." }
prevention_steps:
  - id: keep-feed-dry
    title: { en: Keep feed dry, de: Futter trocken lagern }
    detail: { en: "Empty each bin completely before you refill it.", de: "Leeren Sie jede Tonne ganz, bevor Sie nachfüllen." }
  - id: secure-live-food
    title: { en: Secure live food, de: Futtertiere sichern }
    detail: { en: "Use a smooth-sided tub with a fine mesh lid.", de: "Nutzen Sie eine glattwandige Box mit feinem Gitterdeckel." }
follow_up:
  count_method: sighting
  check_days: [14, 28, 56, 84]
  clear_after_days: 56
  escalate_after_days: 84
  instruction:
    en: Count the live larvae and dark beetles near the first find.
    de: Zählen Sie lebende Larven und dunkle Käfer rund um den Fundort.
  next_step:
    en: Have the loft or chimney checked for old nest material. Leave occupied nests alone.
    de: Lassen Sie Dachboden oder Kamin auf altes Nistmaterial prüfen. Bewohnte Nester bleiben unberührt.
