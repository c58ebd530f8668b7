id: food-moth-larva
scientific_name: Plodia, Ephestia
taxa: [Plodia interpunctella, Ephestia, Cadra cautella]
category: food
verdict: act_soon
legal_status: general
min_size_mm: 2
max_size_mm: 20
adult_id: indian-meal-moth
name: { en: Food moth larva, de: Lebensmittelmottenlarve }
aliases:
  en: [pantry worm, food moth caterpillar, Indian meal moth larva]
  de: [Mottenlarve, Mottenraupe, Mottenmade]
search_terms:
  en: [ceiling, worm, webbing, cereal, brown head]
  de: [Decke, Made, Gespinst, Müsli, brauner Kopf]
tagline: { en: Webs up dry food, de: Verspinnt Vorräte }
summary:
  en: A packet nearby is infested. Go through your dry food.
  de: Eine Packung in der Nähe ist befallen. Prüfen Sie Ihre Vorräte.
appearance:
  en: A smooth caterpillar up to 20 mm long, cream, pinkish or greenish, with a brown head and short legs.
  de: Eine glatte Raupe bis 20 mm, cremefarben, rosa oder grünlich, mit braunem Kopf und kurzen Beinen.
life_cycle:
  en: It feeds for several weeks, then wanders metres away to pupate. The moth follows about 2 weeks later.
  de: Sie frisst einige Wochen und wandert dann meterweit, um sich zu verpuppen. Etwa 2 Wochen später schlüpft die Motte.
signs:
  en: Caterpillars on the kitchen ceiling, and food that clings together on threads.
  de: Raupen an der Küchendecke und Lebensmittel, die an Fäden zusammenhängen.
control:
  en: Remove the source and every cocoon. Trichogramma wasps kill only eggs, so they stop the next generation and not these caterpillars.
  de: Entfernen Sie die Quelle und jeden Kokon. Schlupfwespen töten nur Eier und stoppen daher erst die nächste Generation.
risk_to_people:
  en: Swallowing one by accident is rarely harmful. Throw the rest of that food away.
  de: Eine versehentlich verschluckte Raupe schadet selten. Werfen Sie den Rest der Packung weg.
risk_to_pets:
  en: Harmless, but replace feed that is webbed.
  de: Harmlos, aber ersetzen Sie versponnenes Futter.
cause:
  en: They hatched from eggs in nuts, cereal, chocolate or pet food.
  de: Sie sind aus Eiern in Nüssen, Getreide, Schokolade oder Tierfutter geschlüpft.
duration:
  en: The wandering stops within about 2 weeks. Moths may appear for 2–3 months.
  de: Das Wandern endet nach etwa 2 Wochen. Motten können noch 2–3 Monate auftreten.
professional_help:
  en: Call a pest controller if you still find them after 5 months.
  de: Rufen Sie einen Schädlingsbekämpfer, wenn Sie nach 5 Monaten noch welche finden.
look_alikes:
  - pest_id: fly-maggot
    difference: { en: "No legs and no visible head", de: "Ohne Beine und sichtbaren Kopf" }
  - pest_id: clothes-moth-larva
    difference: { en: "Smaller, in silk tubes on wool", de: "Kleiner, in Gespinströhren an Wolle" }
  - pest_id: mealworm
    difference: { en: "Hard and yellow-brown, with no silk", de: "Hart und gelbbraun, ohne Gespinst" }
immediate_steps:
  - id: discard-food
    title: { en: Find the webbed packet, de: Versponnene Packung finden }
    detail: { en: "Check unopened ones too, and bin it outside.", de: "Prüfen Sie auch Ungeöffnetes und entsorgen Sie Befallenes draußen." }
  - id: remove-cocoons
    title: { en: Vacuum up cocoons, de: Kokons absaugen }
    detail: { en: "Look along ceiling edges, in shelf holes and under jar rims.", de: "Suchen Sie an Deckenkanten, in Bohrlöchern und unter Deckelrändern." }
  - id: freeze-food
    title: { en: Freeze the neighbouring food, de: Übrige Vorräte einfrieren }
    detail: { en: "Give it 7 days at −18 °C.", de: "Lassen Sie sie 7 Tage bei −18 °C." }
prevention_steps:
  - id: seal-food
    title: { en: Decant into sealed jars, de: In dichte Gläser umfüllen }
    detail: { en: "Young caterpillars get through bags and loose lids.", de: "Junge Raupen kommen durch Tüten und lose Deckel." }
  - id: set-monitors
    title: { en: Watch with a moth trap, de: Mit Mottenfalle überwachen }
    detail: { en: "One food moth trap shows whether any have pupated unseen.", de: "Eine Falle für Lebensmittelmotten zeigt, ob Puppen übersehen wurden." }
follow_up:
  count_method: trap
  check_days: [7, 14, 28, 42, 63, 84, 112, 150]
  clear_after_days: 56
  escalate_after_days: 150
  instruction:
    en: Add up the new moths on the trap and any caterpillars you saw.
    de: Zählen Sie neue Motten auf der Falle und gesehene Raupen zusammen.
  next_step:
    en: Check tea, spices and bird seed, then release Trichogramma wasps.
    de: Prüfen Sie Tee, Gewürze und Vogelfutter und setzen Sie dann Schlupfwespen ein.
