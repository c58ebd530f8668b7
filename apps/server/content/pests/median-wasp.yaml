id: median-wasp
scientific_name: Dolichovespula media
taxa: [Dolichovespula media]
category: garden
verdict: harmless
legal_status: general
legal_notice_ids: [wasp-nest]
hazards: [sting]
min_size_mm: 15
max_size_mm: 22
name: { en: Median wasp, de: Mittlere Wespe }
aliases:
  en: [French wasp]
  de: [Kleine Hornisse]
search_terms:
  en: [hedge, hanging nest, grey nest, shrub]
  de: [Hecke, hängendes Nest, graues Nest, Strauch]
tagline: { en: Nests in hedges, de: Nistet in Hecken }
summary:
  en: It ignores your food, but stings to defend its nest.
  de: Sie geht nicht an Ihr Essen, sticht aber am Nest.
appearance:
  en: A large, dark wasp of 15–22 mm with thin yellow bands and 7-shaped shoulder marks. Queens resemble small hornets.
  de: Eine große, dunkle Wespe von 15–22 mm mit schmalen gelben Binden und 7-förmigen Schulterflecken. Königinnen ähneln kleinen Hornissen.
life_cycle:
  en: A queen founds the nest in May. The colony peaks in July with a few hundred workers at most.
  de: Eine Königin gründet das Nest im Mai. Im Juli hat das Volk höchstens einige Hundert Arbeiterinnen.
signs:
  en: A grey, lemon-shaped nest hanging in a shrub, with the entrance low down.
  de: Ein graues, zitronenförmiges Nest frei im Strauch, mit dem Eingang unten.
control:
  en: No treatment is needed. Never shake, hose, burn or block the nest.
  de: Eine Bekämpfung ist nicht nötig. Das Nest nie erschüttern, abspritzen, anzünden oder verschließen.
risk_to_people:
  en: It stings to defend its nest. Call 112 (911 in North America) for breathlessness, faintness, a swollen face or a sting in the mouth.
  de: Sie sticht zur Verteidigung des Nests. Wählen Sie bei Atemnot, Schwindel, geschwollenem Gesicht oder einem Stich im Mund die 112.
risk_to_pets:
  en: Keep dogs away from the shrub. Several stings, or one in the mouth, need a vet at once.
  de: Halten Sie Hunde vom Strauch fern. Bei mehreren Stichen oder einem im Maul sofort zum Tierarzt.
cause:
  en: Dense hedges give shelter and flies to hunt.
  de: Dichte Hecken bieten Schutz und Fliegen als Beute.
duration:
  en: The colony dies in early autumn. The nest is not used again.
  de: Das Volk stirbt im Frühherbst. Das Nest wird nicht wieder bezogen.
professional_help:
  en: Ask a wasp adviser if someone is allergic or small children play nearby.
  de: Fragen Sie einen Wespenberater, wenn jemand allergisch ist oder kleine Kinder in der Nähe spielen.
look_alikes:
  - pest_id: european-hornet
    difference: { en: "Protected in Germany; larger, nests in cavities", de: "In Deutschland geschützt; größer, nistet in Hohlräumen" }
  - pest_id: asian-hornet
    difference: { en: "Black chest, yellow feet, one orange band", de: "Schwarze Brust, gelbe Füße, eine orange Binde" }
  - pest_id: saxon-wasp
    difference: { en: Smaller; ball nest in a loft or shed, de: Kleiner; Kugelnest in Dachboden oder Schuppen }
immediate_steps:
  - id: keep-5-m-away
    title: { en: Keep 5 m away, de: "5 m Abstand halten" }
    detail: { en: Mark off the spot and leave that hedge uncut until October., de: Sperren Sie die Stelle ab und schneiden Sie die Hecke erst im Oktober. }
prevention_steps:
  - id: watch-before-trimming
    title: { en: Watch before trimming, de: Vor dem Schnitt schauen }
    detail: { en: Look from a distance for wasps flying in and out., de: Achten Sie aus der Entfernung auf ein- und ausfliegende Wespen. }
