id: saw-toothed-grain-beetle
scientific_name: Oryzaephilus surinamensis
taxa: [Oryzaephilus surinamensis, Oryzaephilus mercator]
category: food
verdict: act_soon
legal_status: general
min_size_mm: 2.5
max_size_mm: 3.5
name: { en: Saw-toothed grain beetle, de: Getreideplattkäfer }
aliases:
  en: [sawtoothed grain beetle, merchant grain beetle]
  de: [Plattkäfer, Erdnussplattkäfer]
search_terms:
  en: [oats, muesli, cereal, pantry, flat beetle]
  de: [Haferflocken, Müsli, Nüsse, Vorratsschrank, flacher Käfer]
tagline: { en: Hides in muesli, de: Sitzt im Müsli }
summary:
  en: It slips into closed packets. Check all your dry food.
  de: Er schlüpft in geschlossene Packungen. Prüfen Sie alle Vorräte.
appearance:
  en: Flat, narrow, brown and about 3 mm long. A magnifier shows six teeth on each side behind the head. It runs quickly.
  de: Flach, schmal, braun und etwa 3 mm lang. Die Lupe zeigt hinter dem Kopf je sechs seitliche Zähne. Er läuft flink.
life_cycle:
  en: Eggs are laid loose in food and become beetles in 4–10 weeks. Adults often live for more than six months.
  de: Die Eier liegen lose im Vorrat und werden in 4–10 Wochen zu Käfern. Diese leben oft länger als ein halbes Jahr.
signs:
  en: Tiny beetles in oats, nuts or chocolate and under the folds of packets. There is no webbing.
  de: Winzige Käfer in Haferflocken, Nüssen oder Schokolade und in Packungsfalzen. Gespinste fehlen.
control:
  en: Discard the source, vacuum every crack and store food in sealed jars. Insecticide does not belong in a food cupboard.
  de: Entsorgen Sie die Quelle, saugen Sie jede Ritze und lagern Sie Vorräte in dichten Gläsern. Insektizid gehört nicht in den Vorratsschrank.
risk_to_people:
  en: They do not bite. Infested food turns damp and mouldy and should not be eaten.
  de: Sie beißen nicht. Befallenes wird feucht und schimmelt und sollte nicht gegessen werden.
risk_to_pets:
  en: No direct harm. Replace infested dry food or bird seed.
  de: Keine direkte Gefahr. Ersetzen Sie befallenes Trocken- oder Vogelfutter.
cause:
  en: Usually brought home in one packet of cereal, nuts or pet food.
  de: Meist mit einer Packung Flocken, Nüsse oder Tierfutter eingekauft.
duration:
  en: Stragglers leave the cracks for 4–8 weeks after the clear-out.
  de: Nach dem Ausräumen kommen noch 4–8 Wochen Nachzügler aus den Ritzen.
professional_help:
  en: If they persist for 8 weeks, or turn up in neighbouring flats.
  de: Wenn sie nach 8 Wochen noch da sind oder auch bei Nachbarn auftreten.
look_alikes:
  - pest_id: flour-beetle
    difference: { en: Shiny red-brown with smooth sides, de: Glänzend rotbraun mit glatten Seiten }
  - pest_id: grain-weevil
    difference: { en: Has a long snout, de: Hat einen langen Rüssel }
immediate_steps:
  - id: check-every-packet
    title: { en: Check every packet, de: Jede Packung prüfen }
    detail: { en: "Include unopened ones. Bag infested food and take it to the outside bin.", de: "Auch ungeöffnete. Bringen Sie Befallenes im verschlossenen Beutel zur Mülltonne." }
  - id: freeze-rest
    title: { en: Freeze the rest, de: Den Rest einfrieren }
    detail: { en: "Give food that looks clean 7 days at −18 °C.", de: "Legen Sie unauffällige Vorräte 7 Tage bei −18 °C ins Gefrierfach." }
  - id: vacuum-cracks
    title: { en: Vacuum the cracks, de: Ritzen aussaugen }
    detail: { en: "Take out the shelves, do the peg holes and hinges, then empty the vacuum outdoors.", de: "Nehmen Sie die Böden heraus, saugen Sie Bohrlöcher und Scharniere und leeren Sie den Sauger draußen." }
prevention_steps:
  - id: use-jars-with-seals
    title: { en: Use jars with seals, de: Gläser mit Dichtung nutzen }
    detail: { en: "Clips and folded bags do not stop such a flat beetle.", de: "Clips und gefaltete Tüten halten einen so flachen Käfer nicht auf." }
  - id: use-old-stock-first
    title: { en: Use old stock first, de: Altes zuerst verbrauchen }
    detail: { en: "Never top up a jar of muesli before emptying and washing it.", de: "Füllen Sie ein Müsliglas erst nach, wenn es leer und gespült ist." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 42, 56, 84]
  clear_after_days: 42
  escalate_after_days: 56
  instruction:
    en: Count the live beetles on the shelves and under the jars.
    de: Zählen Sie die lebenden Käfer auf den Böden und unter den Gläsern.
  next_step:
    en: Remove the kitchen plinth and look for spilt food behind the units.
    de: Nehmen Sie die Sockelblende ab und suchen Sie hinter den Schränken nach Verschüttetem.
