id: red-poultry-mite
scientific_name: Dermanyssus gallinae
taxa: [Dermanyssus gallinae, Dermanyssus, Ornithonyssus sylviarum, Ornithonyssus bursa]
category: hygiene
verdict: act_soon
legal_status: general
legal_notice_ids: [protected-host]
hazards: [pet-parasite]
min_size_mm: 0.7
max_size_mm: 1
name: { en: Bird mite, de: Rote Vogelmilbe }
aliases:
  en: [red poultry mite, red mite, chicken mite, northern fowl mite]
  de: [Vogelmilbe, Hühnermilbe, Blutmilbe]
search_terms:
  en: [bird nest, hen house, night bites, moving specks]
  de: [Vogelnest, Hühnerstall, nächtliche Stiche, wandernde Punkte]
tagline: { en: Comes from nests, de: Kommt aus Nestern }
summary:
  en: It bites when its birds have gone. The nest is the source.
  de: Sie sticht, wenn ihre Vögel fort sind. Die Quelle ist das Nest.
appearance:
  en: A moving speck of about 1 mm with eight legs, pale grey when hungry and red to black after feeding.
  de: Ein wandernder Punkt von etwa 1 mm mit acht Beinen, hungrig hellgrau, vollgesogen rot bis schwarz.
life_cycle:
  en: With birds to feed on, a generation takes a week. It can starve for months but cannot keep breeding on human blood.
  de: An Vögeln dauert eine Generation eine Woche. Sie kann monatelang hungern, sich an Menschen aber nicht dauerhaft vermehren.
signs:
  en: Specks around a window and itchy bites soon after chicks fledge, or grey crusts under hen perches.
  de: Pünktchen am Fenster und juckende Stiche kurz nach dem Ausfliegen der Jungvögel oder graue Beläge unter Hühnerstangen.
control:
  en: Remove the abandoned nest if that is allowed, or clean the coop, then vacuum and wash. Never disturb a nest with eggs or chicks.
  de: Entfernen Sie das verlassene Nest, sofern erlaubt, oder reinigen Sie den Stall, dann saugen und waschen Sie. Nester mit Eiern oder Küken nie stören.
risk_to_people:
  en: The bites itch for days, but the mites do not live on you. Show a doctor the rash and a specimen. Never put insecticide on skin.
  de: Die Stiche jucken tagelang, doch die Milben leben nicht auf Ihnen. Zeigen Sie dem Arzt Ausschlag und Probe. Nie Insektizid auf die Haut geben.
risk_to_pets:
  en: Hens and cage birds can die of blood loss. Ask a vet about treatment.
  de: Hühner und Ziervögel können am Blutverlust sterben. Lassen Sie sie tierärztlich behandeln.
cause:
  en: A pigeon, sparrow or starling nest on the building, or a hen house.
  de: Ein Tauben-, Spatzen- oder Starennest am Haus oder ein Hühnerstall.
duration:
  en: Bites usually stop 2–4 weeks after the source has been cleared.
  de: Die Stiche enden meist 2–4 Wochen nach dem Beseitigen der Quelle.
professional_help:
  en: If the nest is out of reach or bites last four weeks. In Germany, swallow, martin and swift nests stay protected when empty, so ask the conservation authority.
  de: Wenn das Nest unerreichbar ist oder die Stiche vier Wochen anhalten. Schwalben- und Seglernester bleiben auch leer geschützt, fragen Sie die Naturschutzbehörde.
look_alikes:
  - pest_id: clover-mite
    difference: { en: On sunny walls by day; does not bite, de: Tagsüber an sonnigen Mauern; sticht nicht }
  - pest_id: bed-bug
    difference: { en: "Much larger, flat, with six legs", de: "Viel größer, flach, mit sechs Beinen" }
  - pest_id: cat-flea
    difference: { en: "Larger, and jumps", de: Größer und springt }
immediate_steps:
  - id: catch-few-on-tape
    title: { en: Catch a few on tape, de: Einige mit Klebefilm fangen }
    detail: { en: "Bites alone prove nothing. Double-sided tape around the window also holds them back.", de: "Stiche allein beweisen nichts. Doppelseitiges Klebeband ums Fenster hält sie zudem auf." }
  - id: clear-source
    title: { en: Clear the source, de: Quelle beseitigen }
    detail: { en: "In gloves and a mask, dampen and bag an abandoned nest if that is allowed. Steam a coop with the hens out.", de: "Tüten Sie ein verlassenes Nest, sofern erlaubt, feucht ein, mit Handschuhen und Maske. Reinigen Sie den leeren Hühnerstall mit Dampf." }
  - id: wash-and-vacuum
    title: { en: Wash and vacuum, de: Waschen und saugen }
    detail: { en: "Wash bedding at 60 °C. Vacuum the room daily and empty the vacuum outdoors.", de: "Waschen Sie Bettwäsche bei 60 °C. Saugen Sie das Zimmer täglich und leeren Sie den Sauger draußen." }
prevention_steps:
  - id: seal-room-side
    title: { en: Seal the room side, de: Raumseite abdichten }
    detail: { en: "Close gaps around windows and vents from indoors, leaving the birds' entrance free.", de: "Schließen Sie Fugen an Fenstern und Lüftungen von innen. Der Einflug der Vögel bleibt frei." }
  - id: clean-boxes-and-perches
    title: { en: Clean boxes and perches, de: Kästen und Stangen reinigen }
    detail: { en: "Empty nest boxes in autumn and check hen perches weekly in summer.", de: "Leeren Sie Nistkästen im Herbst und prüfen Sie Sitzstangen im Sommer wöchentlich." }
follow_up:
  count_method: trap
  check_days: [3, 7, 14, 21, 28, 42]
  clear_after_days: 21
  escalate_after_days: 28
  instruction:
    en: Count the mites on fresh double-sided tape by the window or perch.
    de: Zählen Sie die Milben auf frischem doppelseitigem Klebeband an Fenster oder Sitzstange.
  next_step:
    en: Have the species confirmed, as rat mites look the same, and ask for a search for a second nest.
    de: Lassen Sie die Art bestimmen, da Rattenmilben gleich aussehen, und nach einem zweiten Nest suchen.
