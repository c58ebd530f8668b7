id: bed-bug
scientific_name: Cimex lectularius
taxa: [Cimex lectularius, Cimex hemipterus]
category: hygiene
verdict: act_today
legal_status: general
min_size_mm: 1
max_size_mm: 8
name: { en: Bed bug, de: Bettwanze }
aliases:
  en: [bedbug, common bed bug]
  de: [Hauswanze, Tapetenflunder]
search_terms:
  en: [mattress, bites, black dots, luggage, hotel, blood spots]
  de: [Matratze, Stiche, schwarze Punkte, Koffer, Hotel, Blutflecken]
tagline: { en: Bites at night, de: Sticht nachts }
summary:
  en: Call a pest controller today. Do not spray.
  de: Rufen Sie heute einen Schädlingsbekämpfer. Sprühen Sie nicht.
appearance:
  en: Flat, wingless and red-brown, like an apple pip, 4–8 mm long with a banded abdomen. The young are straw-coloured and start at 1 mm.
  de: Flach, flügellos und rotbraun wie ein Apfelkern, 4–8 mm lang, mit quer gestreiftem Hinterleib. Jungtiere sind strohgelb und anfangs 1 mm klein.
life_cycle:
  en: Eggs hatch in 1–2 weeks and the young mature in about 2 months. They survive for months without blood.
  de: Die Jungen schlüpfen nach 1–2 Wochen und sind nach etwa 2 Monaten erwachsen. Sie überleben Monate ohne Blut.
signs:
  en: Ink-like dots, pale skins and white eggs in mattress seams and bed joints. Bites alone prove nothing.
  de: Tintenartige Punkte, helle Häute und weiße Eier in Matratzennähten und Bettfugen. Stiche allein beweisen nichts.
control:
  en: "This needs professional treatment. Never use sprays, foggers, rubbing alcohol or your own room heaters: they fail, scatter the bugs or cause fires. Keep sleeping in your own bed, or they follow you to the next room."
  de: "Hier braucht es Fachleute. Verwenden Sie nie Sprays, Vernebler, Alkohol oder eigene Heizgeräte: Sie versagen, vertreiben die Tiere in andere Räume oder verursachen Brände. Schlafen Sie weiter im eigenen Bett, sonst folgen sie Ihnen ins nächste Zimmer."
risk_to_people:
  en: Bites itch and disturb sleep. Bed bugs are not known to spread disease.
  de: Die Stiche jucken und stören den Schlaf. Eine Übertragung von Krankheiten ist nicht bekannt.
risk_to_pets:
  en: They may bite pets but do not live on them.
  de: Sie können Haustiere stechen, leben aber nicht auf ihnen.
cause:
  en: They travel in luggage and used furniture, or come from next door. Cleanliness has nothing to do with it.
  de: Sie reisen in Gepäck und gebrauchten Möbeln oder kommen von nebenan. Mit Sauberkeit hat das nichts zu tun.
duration:
  en: Two to four visits over 6–10 weeks are normal.
  de: Zwei bis vier Termine in 6–10 Wochen sind normal.
professional_help:
  en: Always. If you rent, tell your landlord in writing first. Choose a local certified firm and agree the price.
  de: Immer. Informieren Sie als Mieter zuerst schriftlich den Vermieter. Wählen Sie einen örtlichen Fachbetrieb und vereinbaren Sie den Preis.
look_alikes:
  - pest_id: varied-carpet-beetle
    difference: { en: "Domed, hard and speckled", de: "Gewölbt, hart und gescheckt" }
  - pest_id: carpet-beetle-larva
    difference: { en: "Bristly, like a tiny caterpillar", de: "Borstig wie eine winzige Raupe" }
  - pest_id: booklouse
    difference: { en: "Slim and pale, with a large head", de: "Schlank und blass, mit großem Kopf" }
  - pest_id: bat-bug
    difference: { en: "Near a roost or nest, not in bed seams", de: "An Quartieren oder Nestern, nicht im Bett" }
immediate_steps:
  - id: keep-specimen
    title: { en: Keep a specimen, de: Ein Tier aufbewahren }
    detail: { en: "Catch one on clear tape and photograph the black dots.", de: "Sichern Sie eines mit Klebefilm und fotografieren Sie die Punkte." }
  - id: call-professional
    title: { en: Book a professional, de: Fachbetrieb beauftragen }
    detail: { en: "If you rent, write to your landlord today, before you book anyone yourself.", de: "Wohnen Sie zur Miete, schreiben Sie heute dem Vermieter, bevor Sie selbst jemanden beauftragen." }
  - id: treat-textiles
    title: { en: Wash at 60 °C, de: Bei 60 °C waschen }
    detail: { en: "Carry laundry in sealed bags and use a long cycle. Freeze delicates for 4 days at −18 °C.", de: "Tragen Sie Wäsche in dichten Säcken und waschen Sie im Langprogramm. Empfindliches kommt 4 Tage bei −18 °C ins Gefrierfach." }
  - id: stay-in-room
    title: { en: Keep to the same bed, de: Im selben Bett bleiben }
    detail: { en: "Changing rooms or moving furniture spreads them. The mattress can be treated, so do not throw it out.", de: "Zimmerwechsel und Möbeltransporte verbreiten sie. Die Matratze lässt sich behandeln: nicht wegwerfen." }
prevention_steps:
  - id: check-luggage
    title: { en: Unpack in the bath, de: Koffer in der Wanne auspacken }
    detail: { en: "After a trip, check the seams and wash the clothes.", de: "Prüfen Sie nach Reisen die Nähte und waschen Sie die Kleidung." }
  - id: inspect-furniture
    title: { en: Inspect used furniture, de: Gebrauchte Möbel prüfen }
    detail: { en: "Shine a torch into the joints before it comes indoors.", de: "Leuchten Sie in die Fugen, bevor etwas ins Haus kommt." }
follow_up:
  count_method: trap
  check_days: [7, 14, 28, 42, 56, 84]
  clear_after_days: 56
  escalate_after_days: 14
  instruction:
    en: Count the bugs in traps under the bed legs and in the mattress seams.
    de: Zählen Sie die Wanzen in Fallen unter den Bettfüßen und in den Matratzennähten.
  next_step:
    en: Book a repeat visit and ask for the adjoining rooms and flats to be checked.
    de: Vereinbaren Sie eine Nachbehandlung und lassen Sie Nachbarräume und -wohnungen prüfen.
