id: mealworm-beetle
scientific_name: Tenebrio molitor
taxa: [Tenebrio molitor, Tenebrio obscurus]
category: food
verdict: act_soon
legal_status: general
min_size_mm: 12
max_size_mm: 18
name: { en: Mealworm beetle, de: Mehlkäfer }
aliases:
  en: [yellow mealworm beetle, darkling beetle]
  de: [Mehlwurmkäfer]
search_terms:
  en: [black beetle, loft, bird nest, feed, flour]
  de: [schwarzer Käfer, Dachboden, Vogelnest, Futter, Mehl]
tagline: { en: Slow and dark, de: Dunkel und langsam }
summary:
  en: Several indoors point to old feed, flour or a bird's nest.
  de: Mehrere im Haus deuten auf altes Futter, Mehl oder ein Vogelnest.
appearance:
  en: Dark brown to black, 12–18 mm long and slow, with grooved wing cases and short, beaded antennae.
  de: Dunkelbraun bis schwarz, 12–18 mm lang und langsam, mit gerillten Flügeldecken und kurzen Perlschnurfühlern.
life_cycle:
  en: Its larva is the mealworm. A generation takes six months to over a year, and adults live for 2–3 months.
  de: Seine Larve ist der Mehlwurm. Eine Generation dauert sechs Monate bis über ein Jahr, die Käfer leben 2–3 Monate.
signs:
  en: Single beetles at lamps on summer nights, or under sacks and in upstairs rooms.
  de: Einzelne Käfer in Sommernächten an Lampen, unter Säcken oder in oberen Stockwerken.
control:
  en: It breeds slowly, so removing the source and cleaning are enough.
  de: Er vermehrt sich langsam. Die Quelle zu entfernen und zu reinigen genügt.
risk_to_people:
  en: It does not bite. Discard food that it has soiled.
  de: Er beißt nicht. Werfen Sie verunreinigte Lebensmittel weg.
risk_to_pets:
  en: Low. Do not use wild ones as feed, since they can carry parasites.
  de: Gering. Verfüttern Sie keine gefundenen Käfer, da sie Parasiten tragen können.
cause:
  en: Damp grain, old pigeon or sparrow nests, or escaped live food.
  de: Feuchtes Getreide, alte Tauben- oder Spatzennester oder entkommene Futtertiere.
duration:
  en: Stragglers may turn up for 2–3 months.
  de: Nachzügler können noch 2–3 Monate auftauchen.
professional_help:
  en: If they come from a loft fouled by pigeons, or keep appearing after three months.
  de: Wenn sie von einem taubenverschmutzten Dachboden kommen oder nach drei Monaten noch auftreten.
look_alikes:
  - pest_id: ground-beetle
    difference: { en: "Fast, with long legs and visible jaws", de: "Schnell, mit langen Beinen und sichtbaren Kiefern" }
  - pest_id: oriental-cockroach
    difference: { en: "Fast, with very long antennae", de: "Schnell, mit sehr langen Fühlern" }
  - pest_id: larder-beetle
    difference: { en: "Half the size, with a pale band", de: "Halb so groß, mit heller Binde" }
immediate_steps:
  - id: check-feed-and-flour
    title: { en: Check feed and flour, de: Futter und Mehl prüfen }
    detail: { en: "Discard infested sacks and freeze the rest for 7 days at −18 °C.", de: "Entsorgen Sie befallene Säcke und frieren Sie den Rest 7 Tage bei −18 °C ein." }
  - id: look-for-old-nests
    title: { en: Look for old nests, de: Nach alten Nestern sehen }
    detail: { en: "Check above the room. Leave nests in use alone, and ask the conservation authority before removing any that birds return to.", de: "Sehen Sie über dem Raum nach. Lassen Sie genutzte Nester in Ruhe und fragen Sie bei jährlich bezogenen die Naturschutzbehörde." }
prevention_steps:
  - id: keep-feed-dry
    title: { en: Keep feed dry, de: Futter trocken lagern }
    detail: { en: "Use lidded bins off the floor and clear up spills.", de: "Nutzen Sie Tonnen mit Deckel, erhöht aufgestellt, und beseitigen Sie Verschüttetes." }
  - id: screen-lit-windows
    title: { en: Screen lit windows, de: Beleuchtete Fenster schützen }
    detail: { en: "The beetles fly to light on warm nights.", de: "Die Käfer fliegen in warmen Nächten zum Licht." }
follow_up:
  count_method: sighting
  check_days: [14, 28, 56, 84]
  clear_after_days: 56
  escalate_after_days: 84
  instruction:
    en: Count the beetles you have found since the last check.
    de: Zählen Sie die Käfer, die Sie seit der letzten Kontrolle gefunden haben.
  next_step:
    en: Have the chimney and eaves checked for old nest material.
    de: Lassen Sie Kamin und Traufe auf altes Nistmaterial prüfen.
