id: asian-hornet
scientific_name: Vespa velutina nigrithorax
taxa: [Vespa velutina]
category: garden
verdict: act_soon
legal_status: invasive
legal_notice_ids: [asian-hornet]
hazards: [sting]
min_size_mm: 17
max_size_mm: 30
name: { en: Asian hornet, de: Asiatische Hornisse }
aliases:
  en: [yellow-legged hornet]
  de: [Gelbfüßige Hornisse, Velutina]
search_terms:
  en: [yellow feet, dark hornet, treetop nest, beehive, ivy]
  de: [gelbe Füße, dunkle Hornisse, Nest im Baum, Bienenstock, Efeu]
tagline: { en: Please report it, de: Bitte melden }
summary:
  en: Keep away from the nest and report the sighting.
  de: Halten Sie Abstand zum Nest und melden Sie den Fund.
appearance:
  en: Mostly black, 17–30 mm long, with yellow feet and one broad orange band near the tail. If in doubt, treat it as the protected European hornet.
  de: Überwiegend schwarz, 17–30 mm lang, mit gelben Füßen und einer breiten orangen Binde hinten. Gehen Sie im Zweifel von der geschützten Europäischen Hornisse aus.
life_cycle:
  en: A queen starts a small, sheltered nest in spring. In summer the colony often moves to a treetop, and it dies in early winter.
  de: Im Frühjahr baut die Königin ein kleines, geschütztes Nest. Im Sommer zieht das Volk oft in eine Baumkrone, im Frühwinter stirbt es.
signs:
  en: Dark hornets hovering in front of beehives, or a paper ball up to 80 cm across with a side entrance.
  de: Dunkle Hornissen, die vor Bienenstöcken lauern, oder eine bis 80 cm große Papierkugel mit seitlichem Eingang.
control:
  en: Report it and leave the nest to a specialist. Never spray, hose or block it. Bottle traps mostly kill native insects.
  de: Melden Sie den Fund und überlassen Sie das Nest Fachleuten. Nie besprühen, abspritzen oder verschließen. Flaschenfallen töten vor allem heimische Insekten.
risk_to_people:
  en: It defends its nest in numbers. Call 112 (911 in North America) for breathlessness, faintness, a swollen face, a sting in the mouth or many stings.
  de: Sie verteidigt ihr Nest in großer Zahl. Rufen Sie die 112 bei Atemnot, Schwindel, geschwollenem Gesicht, einem Stich im Mund oder vielen Stichen.
risk_to_pets:
  en: A sting in the mouth, or several stings, needs a vet at once. It also preys on honey bees.
  de: Bei einem Stich im Maul oder mehreren Stichen sofort zum Tierarzt. Sie erbeutet außerdem Honigbienen.
cause:
  en: An introduced species that is spreading across Europe. Eaves, sheds, hedges and tall trees all suit it.
  de: Eine eingeschleppte Art, die sich in Europa ausbreitet. Sie nistet an Dachüberständen, in Schuppen, Hecken und hohen Bäumen.
duration:
  en: Stragglers vanish within days of removal. An untouched nest stays active until about December.
  de: Nach der Entfernung verschwinden Nachzügler binnen Tagen. Sonst bleibt das Nest bis etwa Dezember aktiv.
professional_help:
  en: For every nest, once the species is confirmed. It is urgent if anyone nearby has a sting allergy.
  de: Bei jedem Nest, sobald die Art bestätigt ist. Es eilt, wenn jemand in der Nähe allergisch ist.
look_alikes:
  - pest_id: european-hornet
    difference: { en: "Red-brown legs, mostly yellow abdomen", de: "Rotbraune Beine, Hinterleib überwiegend gelb" }
  - pest_id: median-wasp
    difference: { en: "Smaller, with yellow shoulder marks", de: "Kleiner, mit gelber Schulterzeichnung" }
  - pest_id: violet-carpenter-bee
    difference: { en: All black with violet wings, de: Ganz schwarz mit violetten Flügeln }
immediate_steps:
  - id: keep-distance
    title: { en: Keep your distance, de: Abstand halten }
    detail: { en: "Stay at least 5 m from a nest, and further from a large one. Keep children and pets away.", de: "Bleiben Sie mindestens 5 m vom Nest entfernt, bei großen Nestern weiter. Halten Sie Kinder und Tiere fern." }
  - id: report-sighting
    title: { en: Report the sighting, de: Fund melden }
    detail: { en: "Send the location to your regional reporting portal, with a photo taken from a safe distance.", de: "Senden Sie den Fundort an das regionale Meldeportal, mit einem Foto aus sicherer Entfernung." }
  - id: be-ready-for-sting
    title: { en: Be ready for a sting, de: Auf Stiche vorbereitet sein }
    detail: { en: "Anyone allergic should carry their emergency kit. Call 112 or 911 for breathlessness or faintness.", de: "Wer allergisch ist, trägt das Notfallset bei sich. Rufen Sie bei Atemnot oder Schwindel die 112." }
prevention_steps:
  - id: look-before-trimming-hedges
    title: { en: Look before trimming hedges, de: Vor dem Heckenschnitt schauen }
    detail: { en: "Watch from a distance for insects flying in and out at one spot.", de: "Beobachten Sie aus der Ferne, ob Insekten an einer Stelle ein- und ausfliegen." }
  - id: clear-fallen-fruit
    title: { en: Clear fallen fruit, de: Fallobst aufsammeln }
    detail: { en: "Wear gloves, and do it early in the morning when few are flying.", de: "Tragen Sie Handschuhe und sammeln Sie frühmorgens, wenn wenige fliegen." }
follow_up:
  count_method: sighting
  check_days: [3, 7, 14, 28]
  clear_after_days: 14
  escalate_after_days: 7
  instruction:
    en: From a closed window, count the hornets you see in five minutes. Do not go near the nest.
    de: Zählen Sie am geschlossenen Fenster fünf Minuten lang die Hornissen. Gehen Sie nicht zum Nest.
  next_step:
    en: Update your report. There may be a second nest nearby for a specialist to find.
    de: Ergänzen Sie Ihre Meldung. Fachleute sollten nach einem zweiten Nest in der Nähe suchen.
