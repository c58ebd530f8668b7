id: larder-beetle-larva
scientific_name: Dermestes spp.
taxa: [Dermestes, Dermestes lardarius, Dermestes haemorrhoidalis, Dermestes maculatus, Dermestes peruvianus]
category: food
verdict: act_soon
legal_status: general
min_size_mm: 2
max_size_mm: 15
adult_id: larder-beetle
name: { en: Larder beetle larva, de: Speckkäferlarve }
aliases:
  en: [hide beetle larva, bacon beetle larva]
  de: [Dornspeckkäferlarve]
search_terms:
  en: [bristly, pet food, chews, dead mouse, two hooks]
  de: [borstig, Tierfutter, Kauartikel, tote Maus, zwei Haken]
tagline: { en: Bristly scavenger, de: Borstige Larve }
summary:
  en: It points to old pet food, dried meat or a dead animal.
  de: Sie deutet auf altes Tierfutter, Trockenfleisch oder ein totes Tier.
appearance:
  en: Dark brown with a paler belly, up to 15 mm long and tapering, with long bristles and two small hooks at the rear.
  de: Dunkelbraun mit hellerem Bauch, bis 15 mm lang, nach hinten schmaler, mit langen Borsten und zwei kleinen Haken am Ende.
life_cycle:
  en: It feeds for 1–2 months, then wanders off and bores into wood or foam to pupate.
  de: Sie frisst 1–2 Monate, wandert dann ab und bohrt sich zum Verpuppen in Holz oder Schaumstoff.
signs:
  en: Larvae crossing the floor, bristly skins, thread-like droppings and short holes in nearby wood.
  de: Larven auf dem Boden, borstige Häute, fädiger Kot und kurze Bohrgänge in nahem Holz.
control:
  en: Remove the animal matter they feed on and clean around it. Without that, spraying achieves nothing.
  de: Entfernen Sie die tierische Nahrungsquelle und reinigen Sie die Umgebung. Ohne das bringt Sprühen nichts.
risk_to_people:
  en: They do not bite. The bristles can irritate skin and gut, so discard infested food.
  de: Sie beißen nicht. Die Borsten können Haut und Darm reizen, werfen Sie Befallenes deshalb weg.
risk_to_pets:
  en: They do not live on pets. Throw away infested chews and kibble.
  de: Sie leben nicht auf Haustieren. Entsorgen Sie befallene Kauartikel und Trockenfutter.
cause:
  en: Kibble under appliances, dog chews, dead flies, or a carcass or old nest in a cavity.
  de: Futter unter Geräten, Kauartikel, tote Fliegen oder ein Kadaver oder altes Nest in einem Hohlraum.
duration:
  en: Beetles can still emerge for 6–8 weeks after the source has gone.
  de: Nach dem Entfernen der Quelle können noch 6–8 Wochen Käfer schlüpfen.
professional_help:
  en: If they come from a wall, ceiling or chimney, or persist for 8 weeks.
  de: Wenn sie aus Wand, Decke oder Kamin kommen oder nach 8 Wochen noch da sind.
look_alikes:
  - pest_id: carpet-beetle-larva
    difference: { en: "Only 5 mm, stubby and banded", de: "Nur 5 mm, gedrungen und geringelt" }
  - pest_id: fur-beetle-larva
    difference: { en: "Golden and sleek, with a long tail brush", de: "Goldbraun und glatt, mit langem Haarschweif" }
immediate_steps:
  - id: find-their-food
    title: { en: Find their food, de: Nahrungsquelle finden }
    detail: { en: "Check pet food and behind the cooker. Bag the source and take it outside.", de: "Prüfen Sie Tierfutter und den Platz hinter dem Herd. Bringen Sie die Quelle im Beutel hinaus." }
  - id: clean-area
    title: { en: Clean the area, de: Umgebung reinigen }
    detail: { en: "Vacuum the cracks. Never vacuum a dead mouse or droppings: air the room, wear gloves and a mask, wet and bag them.", de: "Saugen Sie die Ritzen. Tote Mäuse und Kot nie saugen: lüften, Handschuhe und Maske tragen, befeuchten und eintüten." }
  - id: freeze-what-you-keep
    title: { en: Freeze what you keep, de: Übriges einfrieren }
    detail: { en: "Give chews and dry food that look clean 7 days at −18 °C.", de: "Legen Sie unauffällige Kauartikel und Trockenfutter 7 Tage bei −18 °C ins Gefrierfach." }
prevention_steps:
  - id: seal-pet-food
    title: { en: Seal pet food, de: Tierfutter verschließen }
    detail: { en: "Use metal or glass with a tight lid.", de: "Nutzen Sie Metall oder Glas mit dichtem Deckel." }
  - id: clear-dead-insects
    title: { en: Clear dead insects, de: Tote Insekten entfernen }
    detail: { en: "Empty lamp shades and loft window frames each spring.", de: "Leeren Sie jedes Frühjahr Lampenschalen und Dachfensterfalze." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 42, 56, 84]
  clear_after_days: 42
  escalate_after_days: 56
  instruction:
    en: Count the live larvae and beetles in the affected room.
    de: Zählen Sie die lebenden Larven und Käfer im betroffenen Raum.
  next_step:
    en: Have the chimney and shutter boxes checked for a carcass. Leave occupied nests alone.
    de: Lassen Sie Kamin und Rollladenkästen auf Kadaver prüfen. Bewohnte Nester bleiben unberührt.
