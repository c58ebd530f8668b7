id: flea-larva
scientific_name: Ctenocephalides spp.
taxa: [Ctenocephalides, Ctenocephalides felis, Ctenocephalides canis]
category: hygiene
verdict: act_today
legal_status: general
hazards: [pet-parasite]
min_size_mm: 2
max_size_mm: 5
adult_id: cat-flea
name: { en: Flea larva, de: Flohlarve }
aliases:
  en: [flea worm, cat flea larva]
  de: [Katzenflohlarve, Flohmade]
search_terms:
  en: [pet bed, blanket, wriggling, flea dirt]
  de: [Körbchen, Decke, Würmchen, Flohkot]
tagline: { en: In pet bedding, de: Im Tierkörbchen }
summary:
  en: Fleas are breeding here. Treat pet and home together.
  de: Hier vermehren sich Flöhe. Behandeln Sie Tier und Wohnung zugleich.
appearance:
  en: A thin, legless, see-through larva of 2–5 mm with a dark gut. It wriggles away from light.
  de: Eine dünne, beinlose, durchscheinende Larve von 2–5 mm mit dunklem Darm. Sie windet sich vom Licht weg.
life_cycle:
  en: It eats flea droppings for 1–2 weeks, then spins a cocoon in which the flea can wait for months.
  de: Sie frisst 1–2 Wochen Flohkot und spinnt dann einen Kokon, in dem der Floh monatelang warten kann.
signs:
  en: White eggs and black crumbs where the pet sleeps. The crumbs turn red on wet paper.
  de: Weiße Eier und schwarze Krümel am Schlafplatz. Die Krümel färben nasses Papier rot.
control:
  en: Have a vet treat every pet, vacuum daily and wash bedding hot.
  de: Lassen Sie alle Tiere tierärztlich behandeln, saugen Sie täglich und waschen Sie Decken heiß.
risk_to_people:
  en: Larvae do not bite, but the adult fleas will.
  de: Larven stechen nicht, die erwachsenen Flöhe schon.
risk_to_pets:
  en: "Fleas cause itching and pass on tapeworms. Permethrin meant for dogs can kill a cat, so never share products."
  de: "Flöhe verursachen Juckreiz und übertragen Bandwürmer. Permethrin-Mittel für Hunde nie bei Katzen anwenden: Sie können tödlich sein."
cause:
  en: Eggs fall from a pet's coat wherever it rests.
  de: Die Eier fallen aus dem Fell, wo immer das Tier ruht.
duration:
  en: Allow up to three months for all cocoons to hatch.
  de: Bis alle Flöhe geschlüpft sind, vergehen bis zu drei Monate.
professional_help:
  en: See a vet now. Call a pest controller if numbers have not fallen after eight weeks.
  de: Gehen Sie jetzt zum Tierarzt. Sinkt die Zahl nach acht Wochen nicht, rufen Sie einen Schädlingsbekämpfer.
look_alikes:
  - pest_id: carpet-beetle-larva
    difference: { en: "Stubby, banded and bristly", de: "Gedrungen, geringelt und borstig" }
  - pest_id: clothes-moth-larva
    difference: { en: Has legs and spins silk on wool, de: Hat Beine und spinnt auf Wolle }
  - pest_id: fly-maggot
    difference: { en: Much fatter; in bins, de: Viel dicker; in Mülltonnen }
immediate_steps:
  - id: call-vet
    title: { en: Call the vet, de: Tierarzt anrufen }
    detail: { en: Every cat and dog needs a product made for its species., de: Jede Katze und jeder Hund braucht ein Mittel für die eigene Tierart. }
  - id: wash-bedding-at-60-c
    title: { en: Wash bedding at 60 °C, de: Decken bei 60 °C waschen }
    detail: { en: Carry it to the machine in a closed bag., de: Tragen Sie sie im geschlossenen Beutel zur Maschine. }
  - id: vacuum-daily
    title: { en: Vacuum daily, de: Täglich saugen }
    detail: { en: "Include sofas and floor gaps, then empty the vacuum outside.", de: Saugen Sie auch Sofas und Ritzen und leeren Sie den Sauger draußen. }
prevention_steps:
  - id: keep-up-flea-protection
    title: { en: Keep up flea protection, de: Flohschutz fortsetzen }
    detail: { en: "Continue for at least three months, as your vet advises.", de: Bleiben Sie nach tierärztlichem Rat mindestens drei Monate dabei. }
  - id: comb-weekly
    title: { en: Comb weekly, de: Wöchentlich kämmen }
    detail: { en: A flea comb shows new arrivals early., de: Ein Flohkamm zeigt neuen Befall früh. }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 56, 90]
  clear_after_days: 56
  escalate_after_days: 56
  instruction:
    en: Count larvae in the bedding and fleas in the comb.
    de: Zählen Sie Larven im Körbchen und Flöhe im Kamm.
  next_step:
    en: Check the car and other resting places, and ask the vet to review the product.
    de: Prüfen Sie Auto und weitere Liegeplätze und besprechen Sie das Mittel mit dem Tierarzt.
