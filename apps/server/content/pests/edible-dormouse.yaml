id: edible-dormouse
scientific_name: Glis glis
taxa: [Glis glis]
category: protected
verdict: nuisance
legal_status: special
legal_notice_ids: [special]
hazards: [droppings]
min_size_mm: 130
max_size_mm: 180
name: { en: Edible dormouse, de: Siebenschläfer }
aliases:
  en: [fat dormouse, glis glis]
  de: [Bilch, Schlafmaus]
search_terms:
  en: [loft, noise, night, bushy tail, summer]
  de: [Dachboden, Lärm, nachts, buschiger Schwanz, Sommer]
tagline: { en: Noisy in summer, de: Im Sommer laut }
summary:
  en: Noisy, but protected in Germany. Shut it out only once it has left.
  de: Laut, aber in Deutschland geschützt. Erst nach dem Auszug aussperren.
appearance:
  en: Like a small grey squirrel, 13–18 cm long plus a bushy tail, with a white belly and large black eyes.
  de: Wie ein kleines graues Eichhörnchen, 13–18 cm plus buschiger Schwanz, mit weißem Bauch und großen schwarzen Augen.
life_cycle:
  en: One litter is born in late summer. It hibernates from about October to May, usually underground but sometimes in the house.
  de: Im Spätsommer kommt ein Wurf zur Welt. Von etwa Oktober bis Mai hält er Winterschlaf, meist im Boden, manchmal im Haus.
signs:
  en: Scampering and squeaking overhead on summer nights, nibbled fruit and droppings of 1–2 cm. Winter is silent.
  de: Trippeln und Quieken in Sommernächten, angenagtes Obst und 1–2 cm langer Kot. Im Winter ist Ruhe.
control:
  en: No traps, not even live ones, and no poison or deterrents at the nest. Close entrances only when an adviser confirms that the roof is empty.
  de: Keine Fallen, auch keine Lebendfallen, kein Gift und keine Vergrämung am Nest. Verschließen Sie Zugänge erst, wenn das Dach nachweislich leer ist.
risk_to_people:
  en: It bites if handled. Droppings can carry germs, and gnawed cables are a fire risk.
  de: Er beißt, wenn man ihn anfasst. Der Kot kann Keime enthalten, angenagte Kabel sind eine Brandgefahr.
risk_to_pets:
  en: Low. Keep cats out of the loft for the sake of both.
  de: Gering. Halten Sie Katzen zum Schutz beider vom Dachboden fern.
cause:
  en: A house near woods or orchards, with branches leading to gaps in the roof.
  de: Ein Haus nahe Wald oder Obstwiesen, mit Ästen, die zu Lücken im Dach führen.
duration:
  en: The noise ends in October and may return in May.
  de: Der Lärm endet im Oktober und kann im Mai wiederkehren.
professional_help:
  en: Ask the nature conservation authority before any work. Have gnawed cables checked promptly by an electrician.
  de: Fragen Sie vor allen Arbeiten die Naturschutzbehörde. Lassen Sie angenagte Kabel zügig vom Elektriker prüfen.
look_alikes:
  - pest_id: garden-dormouse
    difference: { en: Black eye mask and a tufted tail, de: Schwarze Augenmaske und Schwanzquaste }
  - pest_id: stone-marten
    difference: { en: "Cat-sized, thumps about in winter too", de: "Katzengroß, poltert auch im Winter" }
  - pest_id: black-rat
    difference: { en: "Long bare tail, active all year", de: "Langer nackter Schwanz, ganzjährig aktiv" }
immediate_steps:
  - id: ask-for-advice
    title: { en: Ask for advice, de: Beratung einholen }
    detail: { en: "The conservation authority can confirm the species and say what is allowed.", de: "Die Naturschutzbehörde kann die Art bestätigen und sagt, was erlaubt ist." }
  - id: lock-food-away
    title: { en: Lock food away, de: Vorräte wegschließen }
    detail: { en: "Move fruit, nuts and bird seed into metal containers.", de: "Lagern Sie Obst, Nüsse und Vogelfutter in Metallbehältern." }
  - id: clean-droppings-wet
    title: { en: Clean droppings wet, de: Kot feucht entfernen }
    detail: { en: "Air for 30 minutes, wear gloves and a mask, wet them and bag them. Never vacuum or sweep.", de: "Lüften Sie 30 Minuten, tragen Sie Handschuhe und Maske, befeuchten Sie den Kot und tüten Sie ihn ein. Nie saugen oder fegen." }
prevention_steps:
  - id: close-gaps-once-empty
    title: { en: Close gaps once empty, de: Nach dem Auszug abdichten }
    detail: { en: "With the authority's agreement, mesh over gaps from 2 cm. Silence alone may mean it is asleep inside.", de: "Vergittern Sie nach Absprache mit der Behörde Lücken ab 2 cm. Stille allein kann heißen, dass er drinnen schläft." }
  - id: cut-back-branches
    title: { en: Cut back branches, de: Äste zurückschneiden }
    detail: { en: "In winter, clear about 2 m between trees and the roof.", de: "Schaffen Sie im Winter etwa 2 m Abstand zwischen Bäumen und Dach." }
follow_up:
  count_method: sighting
  check_days: [14, 28, 56, 112, 240]
  clear_after_days: 240
  escalate_after_days: 56
  instruction:
    en: From your living space, count the nights with noise in the past week. Stay away from the nest.
    de: Zählen Sie von der Wohnung aus die lauten Nächte der letzten Woche. Bleiben Sie dem Nest fern.
  next_step:
    en: Give the conservation authority your notes and ask about an exception.
    de: Legen Sie der Naturschutzbehörde Ihre Notizen vor und fragen Sie nach einer Ausnahme.
