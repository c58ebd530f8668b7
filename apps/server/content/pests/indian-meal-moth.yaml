id: indian-meal-moth
scientific_name: Plodia interpunctella
taxa: [Plodia interpunctella]
category: food
verdict: act_soon
legal_status: general
min_size_mm: 6
max_size_mm: 10
name: { en: Indian meal moth, de: Dörrobstmotte }
aliases:
  en: [pantry moth, food moth, Indianmeal moth]
  de: [Lebensmittelmotte, Küchenmotte, Vorratsmotte]
search_terms:
  en: [kitchen, pantry, muesli, nuts, webbing, bird seed]
  de: [Küche, Vorratsschrank, Müsli, Nüsse, Gespinst, Vogelfutter]
tagline: { en: Breeds in dry food, de: Lebt in Vorräten }
summary:
  en: Spoils dry food. Find the packet it comes from.
  de: Verdirbt Vorräte. Finden Sie die befallene Packung.
appearance:
  en: A narrow moth, 6–10 mm long. The wings are pale near the head and coppery towards the tips. It rests on kitchen walls and flutters about at dusk.
  de: Eine schmale Motte, 6–10 mm lang. Die Flügel sind vorn hell und hinten kupferrot. Sie sitzt an Küchenwänden und fliegt in der Dämmerung.
life_cycle:
  en: Eggs are laid on food, and only the caterpillars feed. A generation takes about 10 weeks at 20 °C, but only a month at 30 °C.
  de: Die Eier liegen an Lebensmitteln, nur die Raupen fressen. Eine Generation dauert bei 20 °C etwa 10 Wochen, bei 30 °C nur einen Monat.
signs:
  en: Silk threads and clumps in muesli or nuts, holes in bags and cocoons in cupboard corners.
  de: Fäden und Klumpen in Müsli oder Nüssen, Löcher in Tüten und Kokons in Schrankecken.
control:
  en: "Discard infested food and seal the rest in jars. Trichogramma wasps destroy new eggs: 3 releases, about 3 weeks apart. Traps catch only males and just show progress."
  de: "Entsorgen Sie Befallenes und füllen Sie den Rest in Gläser. Schlupfwespen vernichten neue Eier: 3 Freilassungen im Abstand von etwa 3 Wochen. Fallen fangen nur Männchen und dienen der Kontrolle."
risk_to_people:
  en: They do not bite. Do not eat infested food, as it can hold mould and mites.
  de: Sie beißen nicht. Essen Sie Befallenes nicht, es kann Schimmel und Milben enthalten.
risk_to_pets:
  en: No direct risk, but they breed in dry pet food and bird seed.
  de: Keine direkte Gefahr, aber sie vermehren sich in Trocken- und Vogelfutter.
cause:
  en: Eggs usually come home with the shopping. It says nothing about how clean your kitchen is.
  de: Die Eier kommen meist mit dem Einkauf ins Haus. Mit der Sauberkeit Ihrer Küche hat das nichts zu tun.
duration:
  en: Allow 2–3 months. Moths keep hatching from hidden cocoons after the source has gone.
  de: Rechnen Sie mit 2–3 Monaten. Aus versteckten Kokons schlüpfen auch ohne die Quelle noch Falter.
professional_help:
  en: Call a pest controller if catches continue for 5 months or several flats are affected.
  de: Rufen Sie einen Schädlingsbekämpfer, wenn Sie nach 5 Monaten noch Motten fangen oder mehrere Wohnungen betroffen sind.
look_alikes:
  - pest_id: webbing-clothes-moth
    difference: { en: "Plain shiny gold, and hides from light", de: "Einfarbig goldglänzend, meidet Licht" }
  - pest_id: mediterranean-flour-moth
    difference: { en: "Lead grey with dark zigzags", de: "Bleigrau mit dunklen Zickzacklinien" }
  - pest_id: brown-house-moth
    difference: { en: "Bronze all over, with black flecks", de: "Ganz bronzebraun, schwarz gesprenkelt" }
immediate_steps:
  - id: discard-food
    title: { en: Check every packet, de: Jede Packung prüfen }
    detail: { en: "Include tea, chocolate and pet food. Take anything webbed to the outside bin.", de: "Auch Tee, Schokolade und Tierfutter. Versponnenes kommt draußen in die Tonne." }
  - id: vacuum-cupboards
    title: { en: Vacuum the cupboards, de: Schränke aussaugen }
    detail: { en: "Reach into hinges and shelf holes, then empty the vacuum outside.", de: "Saugen Sie auch Scharniere und Bohrlöcher aus. Leeren Sie den Sauger draußen." }
  - id: freeze-food
    title: { en: Freeze doubtful food, de: Verdächtiges einfrieren }
    detail: { en: "Seven days at −18 °C kills eggs in food that looks clean.", de: "Sieben Tage bei −18 °C töten Eier in unauffälligen Vorräten ab." }
  - id: set-monitors
    title: { en: Hang one food moth trap, de: Eine Mottenfalle aufhängen }
    detail: { en: "Choose a lure for food moths and keep it away from open windows.", de: "Wählen Sie eine Falle für Lebensmittelmotten und meiden Sie offene Fenster." }
prevention_steps:
  - id: seal-food
    title: { en: Use jars with a seal, de: Dichte Gläser verwenden }
    detail: { en: "The caterpillars chew through paper and film.", de: "Die Raupen fressen sich durch Papier und Folie." }
  - id: rotate-stock
    title: { en: Use older packets first, de: Älteres zuerst verbrauchen }
    detail: { en: "Look through nuts and dried fruit once a month.", de: "Sehen Sie Nüsse und Trockenobst einmal im Monat durch." }
follow_up:
  count_method: trap
  check_days: [7, 14, 28, 42, 63, 84, 112, 150]
  clear_after_days: 56
  escalate_after_days: 150
  instruction:
    en: Count the new moths on the kitchen trap.
    de: Zählen Sie die neuen Motten auf der Falle in der Küche.
  next_step:
    en: Look for a second source, such as bird seed or a grain pillow, then release Trichogramma wasps.
    de: Suchen Sie eine zweite Quelle, etwa Vogelfutter oder ein Körnerkissen, und setzen Sie dann Schlupfwespen ein.
