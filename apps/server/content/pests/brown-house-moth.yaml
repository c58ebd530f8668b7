id: brown-house-moth
scientific_name: Hofmannophila pseudospretella
taxa: [Hofmannophila pseudospretella, Endrosis sarcitrella]
category: textile
verdict: act_soon
legal_status: general
min_size_mm: 8
max_size_mm: 14
name: { en: Brown house moth, de: Samenmotte }
aliases:
  en: [house moth, false clothes moth, white-shouldered house moth]
  de: [Braune Hausmotte, Kleistermotte]
search_terms:
  en: [damp, carpet edge, bird nest, cork, seeds]
  de: [feucht, Teppichrand, Vogelnest, Korken, Samen]
tagline: { en: In damp corners, de: In feuchten Ecken }
summary:
  en: Its caterpillars need damp. Dry the spot and clear their food.
  de: Die Raupen brauchen Feuchte. Trocknen und säubern Sie die Stelle.
appearance:
  en: A bronze-brown moth of 8–14 mm with black flecks, resting with its wings flat. The caterpillar is glossy white with a brown head.
  de: Eine bronzebraune Motte von 8–14 mm mit schwarzen Flecken und flach gehaltenen Flügeln. Die Raupe ist glänzend weiß mit braunem Kopf.
life_cycle:
  en: There is usually one generation a year. The caterpillars develop only at about 80% humidity or more.
  de: Meist gibt es eine Generation im Jahr. Die Raupen entwickeln sich erst ab etwa 80 % Luftfeuchte.
signs:
  en: Chewed wool, seeds or corks with coarse silk and droppings in cool corners.
  de: Angefressene Wolle, Samen oder Korken mit grobem Gespinst und Kot in kühlen Ecken.
control:
  en: Remove the source, vacuum and dry the room. Clothes moth lures do not attract this species.
  de: Entfernen Sie die Quelle, saugen und trocknen Sie den Raum. Kleidermottenfallen locken diese Art nicht an.
risk_to_people:
  en: It does not bite. Discard food with webbing in it.
  de: Sie beißt nicht. Werfen Sie versponnene Lebensmittel weg.
risk_to_pets:
  en: None, though it can spoil damp bird seed.
  de: Keine, doch sie kann feuchtes Vogelfutter verderben.
cause:
  en: Fluff, spilt grain or an old nest in a damp place.
  de: Flusen, verstreute Körner oder ein altes Nest an feuchter Stelle.
duration:
  en: Numbers fall over 2–3 months. Single moths still fly in each summer.
  de: In 2–3 Monaten werden es weniger. Einzelne fliegen jeden Sommer zu.
professional_help:
  en: After five months of fresh damage, call a pest controller and have the damp checked.
  de: Rufen Sie nach fünf Monaten mit neuen Schäden einen Schädlingsbekämpfer und lassen Sie die Feuchte prüfen.
look_alikes:
  - pest_id: webbing-clothes-moth
    difference: { en: Smaller and plain straw-gold, de: Kleiner und einfarbig strohgelb }
  - pest_id: case-bearing-clothes-moth
    difference: { en: Smaller and paler; its larva drags a case, de: Kleiner und heller; die Raupe trägt einen Köcher }
  - pest_id: indian-meal-moth
    difference: { en: "Pale in front, copper behind", de: "Vorn hell, hinten kupferrot" }
immediate_steps:
  - id: vacuum-hidden-corners
    title: { en: Vacuum hidden corners, de: Verstecke aussaugen }
    detail: { en: "Go under furniture and along carpet edges, then empty the vacuum outside.", de: Saugen Sie unter Möbeln und an Teppichrändern und leeren Sie den Sauger draußen. }
  - id: freeze-woollens
    title: { en: Freeze woollens, de: Wolle einfrieren }
    detail: { en: Bag them and freeze for 14 days at −18 °C., de: Frieren Sie die Stücke im Beutel 14 Tage bei −18 °C ein. }
prevention_steps:
  - id: dry-room
    title: { en: Dry the room, de: Raum trocken halten }
    detail: { en: Aim for under 60% humidity and move cupboards off cold walls., de: Bleiben Sie unter 60 % Luftfeuchte und rücken Sie Schränke von kalten Wänden ab. }
  - id: store-seed-in-jars
    title: { en: Store seed in jars, de: Samen in Gläser füllen }
    detail: { en: Bird food and grain need a tight lid., de: Vogelfutter und Getreide brauchen einen dichten Deckel. }
follow_up:
  count_method: sighting
  check_days: [14, 28, 56, 90, 150]
  clear_after_days: 56
  escalate_after_days: 150
  instruction:
    en: Count the moths and caterpillars you saw this week.
    de: Zählen Sie die Motten und Raupen dieser Woche.
  next_step:
    en: Look for old nests in the loft or chimney. Ask the conservation authority before removing one.
    de: Suchen Sie in Dach und Kamin nach alten Nestern. Fragen Sie vor dem Entfernen die Naturschutzbehörde.
