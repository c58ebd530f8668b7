id: pigeon-tick
scientific_name: Argas reflexus
taxa: [Argas reflexus, Argas]
category: hygiene
verdict: act_today
legal_status: general
min_size_mm: 4
max_size_mm: 10
name: { en: Pigeon tick, de: Taubenzecke }
aliases:
  en: [soft tick, European pigeon tick]
  de: [Lederzecke]
search_terms:
  en: [pigeons, attic flat, old building, night bites]
  de: [Tauben, Dachwohnung, Altbau, nächtliche Stiche]
tagline: { en: From pigeon roosts, de: Aus Taubennestern }
summary:
  en: Its bites can cause a severe allergic reaction. Call a professional.
  de: Ihre Stiche können schwere allergische Reaktionen auslösen. Holen Sie Fachleute.
appearance:
  en: A flat, leathery, grey-brown oval of 4–10 mm with eight legs. The head is hidden underneath.
  de: Ein flaches, ledriges, graubraunes Oval von 4–10 mm mit acht Beinen. Der Kopf liegt verdeckt auf der Unterseite.
life_cycle:
  en: It feeds briefly at night, hides in masonry by day and survives for years without a meal.
  de: Sie saugt nachts kurz, sitzt tagsüber im Mauerwerk und übersteht Jahre ohne Nahrung.
signs:
  en: Slow ticks at windows and walls below the roof, and inflamed night-time bites.
  de: Träge Zecken an Fenstern und Wänden unter dem Dach sowie entzündete nächtliche Stiche.
control:
  en: A specialist must treat the cracks and clear the roost. Shutting out pigeons alone drives the ticks to people.
  de: Ein Fachbetrieb muss Ritzen behandeln und den Nistplatz räumen. Wer nur die Tauben aussperrt, treibt die Zecken zum Menschen.
risk_to_people:
  en: Call 112 (911 in North America) for breathlessness, faintness or a rash all over after a bite.
  de: Wählen Sie bei Atemnot, Schwindel oder Ausschlag am ganzen Körper nach einem Stich die 112.
risk_to_pets:
  en: Cage birds can lose a dangerous amount of blood.
  de: Ziervögel können gefährlich viel Blut verlieren.
cause:
  en: Pigeons nest on the building, or did years ago.
  de: Am Haus nisten Tauben oder haben es vor Jahren getan.
duration:
  en: Expect several visits and at least a year of checks.
  de: Rechnen Sie mit mehreren Terminen und mindestens einem Jahr Kontrolle.
professional_help:
  en: Call a certified pest controller now, through your landlord if you rent.
  de: Rufen Sie jetzt einen geprüften Schädlingsbekämpfer, als Mieter über den Vermieter.
look_alikes:
  - pest_id: bed-bug
    difference: { en: "Six legs, antennae and a banded body", de: "Sechs Beine, Fühler und geringelter Leib" }
  - pest_id: castor-bean-tick
    difference: { en: Visible mouthparts and a hard back plate, de: Sichtbare Mundwerkzeuge und harter Schild }
immediate_steps:
  - id: remove-and-keep-it
    title: { en: Remove and keep it, de: Entfernen und aufheben }
    detail: { en: "If attached, grip at the skin with tweezers, pull slowly and disinfect. Keep it in a jar.", de: "Sitzt sie fest, hautnah mit Pinzette fassen, langsam ziehen und desinfizieren. Im Glas aufheben." }
  - id: report-it-today
    title: { en: Report it today, de: Heute melden }
    detail: { en: Tell the landlord or a pest controller where pigeons have nested., de: "Sagen Sie Vermieter oder Fachbetrieb, wo Tauben genistet haben." }
  - id: isolate-bed
    title: { en: Isolate the bed, de: Bett abschirmen }
    detail: { en: Pull it from the wall and wrap its legs in double-sided tape., de: Rücken Sie es von der Wand und umkleben Sie die Füße doppelseitig. }
prevention_steps:
  - id: keep-pigeons-out
    title: { en: Keep pigeons out, de: Tauben aussperren }
    detail: { en: "Have openings closed along with the treatment, once no birds or chicks are inside.", de: "Lassen Sie Öffnungen mit der Behandlung schließen, wenn keine Vögel oder Küken mehr darin sind." }
  - id: fill-wall-cracks
    title: { en: Fill wall cracks, de: Mauerritzen schließen }
    detail: { en: "After treatment, seal around windows and beams.", de: Dichten Sie nach der Behandlung an Fenstern und Balken ab. }
follow_up:
  count_method: trap
  check_days: [7, 28, 90, 180, 365]
  clear_after_days: 365
  escalate_after_days: 7
  instruction:
    en: Count ticks on double-sided tape at the bed and indoor window frames.
    de: Zählen Sie Zecken auf doppelseitigem Klebeband am Bett und innen am Fenster.
  next_step:
    en: Have the loft and adjoining flats inspected.
    de: Lassen Sie Dachboden und Nachbarwohnungen untersuchen.
