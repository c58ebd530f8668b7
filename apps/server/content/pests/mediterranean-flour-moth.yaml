id: mediterranean-flour-moth
scientific_name: Ephestia kuehniella
taxa: [Ephestia kuehniella, Ephestia, Cadra cautella]
category: food
verdict: act_soon
legal_status: general
min_size_mm: 10
max_size_mm: 14
name: { en: Flour moth, de: Mehlmotte }
aliases:
  en: [Mediterranean flour moth, mill moth]
  de: [Graue Mehlmotte]
search_terms:
  en: [grey moth, flour, webbing, kitchen, clumps]
  de: [graue Motte, Mehl, Gespinst, Küche, Klumpen]
tagline: { en: Webs up flour, de: Verspinnt Mehl }
summary:
  en: Its caterpillars spoil dry food. Find the packet they came from.
  de: Ihre Raupen verderben Vorräte. Finden Sie die befallene Packung.
appearance:
  en: A narrow, lead-grey moth of 10–14 mm with dark zigzags and no copper colour. It rests with its front raised.
  de: Schmale, bleigraue Motte von 10–14 mm mit dunklen Zickzacklinien, ohne Kupferton. Sie sitzt vorn leicht aufgerichtet.
life_cycle:
  en: Egg to moth takes 2–3 months indoors. The caterpillars leave the food to pupate in cracks, and the moths live for about two weeks.
  de: Vom Ei zur Motte vergehen im Haus 2–3 Monate. Die Raupen verpuppen sich abseits in Ritzen, die Falter leben etwa zwei Wochen.
signs:
  en: Flour hanging in silky clumps, pale caterpillars, and grey moths flying at dusk.
  de: Mehl hängt in versponnenen Klumpen, dazu helle Raupen und graue Falter in der Dämmerung.
control:
  en: Discard, clean and seal. Trichogramma wasps can deal with the remaining eggs. Pheromone traps only show progress.
  de: Entsorgen, reinigen, verschließen. Trichogramma-Schlupfwespen erfassen restliche Eier. Pheromonfallen zeigen nur den Verlauf.
risk_to_people:
  en: They do not bite. Soiled food can upset the stomach or trigger allergies.
  de: Sie beißen nicht. Verunreinigte Lebensmittel können Magenbeschwerden oder Allergien auslösen.
risk_to_pets:
  en: None directly. Throw away webbed feed.
  de: Keine direkte Gefahr. Werfen Sie versponnenes Futter weg.
cause:
  en: Eggs come home unseen in flour, bran or semolina.
  de: Die Eier kommen unbemerkt mit Mehl, Kleie oder Grieß ins Haus.
duration:
  en: Allow about three months, as hidden pupae keep hatching.
  de: Rechnen Sie mit etwa drei Monaten, da versteckte Puppen noch schlüpfen.
professional_help:
  en: If traps still fill after five months, or a food business is affected.
  de: Wenn die Fallen nach fünf Monaten noch fangen oder ein Lebensmittelbetrieb betroffen ist.
look_alikes:
  - pest_id: indian-meal-moth
    difference: { en: Wings pale in front and copper behind, de: "Flügel vorn hell, hinten kupferrot" }
  - pest_id: webbing-clothes-moth
    difference: { en: Smaller and plain gold, de: Kleiner und einfarbig goldgelb }
  - pest_id: brown-house-moth
    difference: { en: Bronze-brown with black flecks, de: Bronzebraun mit schwarzen Flecken }
immediate_steps:
  - id: throw-out-webbed-food
    title: { en: Throw out webbed food, de: Versponnenes entsorgen }
    detail: { en: "Take it outside in a closed bag. Freeze the other packets for 7 days at −18 °C.", de: "Bringen Sie es im geschlossenen Beutel hinaus. Frieren Sie andere Packungen 7 Tage bei −18 °C ein." }
  - id: remove-cocoons
    title: { en: Remove the cocoons, de: Kokons entfernen }
    detail: { en: "Vacuum peg holes, hinges, the tops of cupboards and the ceiling edge.", de: "Saugen Sie Bohrlöcher, Scharniere, Schrankoberseiten und die Deckenkante ab." }
  - id: hang-food-moth-trap
    title: { en: Hang a food moth trap, de: Lebensmittelmottenfalle aufhängen }
    detail: { en: "One per room is enough, away from open windows.", de: "Eine pro Raum genügt, fern von offenen Fenstern." }
prevention_steps:
  - id: store-in-sealed-jars
    title: { en: Store in sealed jars, de: In dichten Gläsern lagern }
    detail: { en: "The caterpillars chew through paper and film.", de: "Die Raupen nagen sich durch Papier und Folie." }
  - id: inspect-new-flour
    title: { en: Inspect new flour, de: Neues Mehl prüfen }
    detail: { en: "Look for threads in the folds of the bag before putting it away.", de: "Achten Sie vor dem Einräumen auf Fäden in den Falzen der Tüte." }
follow_up:
  count_method: trap
  check_days: [7, 14, 28, 56, 84, 112, 150]
  clear_after_days: 56
  escalate_after_days: 150
  instruction:
    en: Count the new moths on the pheromone trap.
    de: Zählen Sie die neuen Motten auf der Pheromonfalle.
  next_step:
    en: Search the cupboards again, then release Trichogramma three times, about three weeks apart.
    de: Durchsuchen Sie die Schränke erneut und setzen Sie dreimal im Abstand von etwa drei Wochen Schlupfwespen aus.
