id: mottled-shieldbug
scientific_name: Rhaphigaster nebulosa
taxa: [Rhaphigaster nebulosa]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 14
max_size_mm: 16
name: { en: Mottled shieldbug, de: Graue Gartenwanze }
aliases:
  en: [mottled shield bug, grey shieldbug]
  de: [Graue Feldwanze, Gartenwanze]
search_terms:
  en: [grey bug, ivy, autumn, window, belly spine]
  de: [graue Wanze, Efeu, Herbst, Fenster, Bauchdorn]
tagline: { en: Just overwintering, de: Überwintert nur }
summary:
  en: A harmless bug looking for a cool place to sleep.
  de: Eine harmlose Wanze auf der Suche nach einem kühlen Schlafplatz.
appearance:
  en: A grey-brown shield of 14–16 mm with dark dots on the clear wing tip. The pale, spotted belly has a long spine pointing forwards.
  de: Graubrauner Schild von 14–16 mm mit dunklen Punkten auf der durchsichtigen Flügelspitze. Am hellen, gepunkteten Bauch zeigt ein langer Dorn nach vorn.
life_cycle:
  en: One generation a year grows up on broadleaved trees. Adults winter in ivy, bark and cracks in walls.
  de: Eine Generation im Jahr wächst auf Laubbäumen heran. Die Wanzen überwintern in Efeu, Rinde und Mauerritzen.
signs:
  en: One or a few at windows in autumn and early spring, flying with a clumsy buzz.
  de: Einzelne Tiere im Herbst und Vorfrühling am Fenster, mit schwerfälligem Brummflug.
control:
  en: No treatment is needed. It neither feeds nor breeds indoors.
  de: Eine Bekämpfung ist nicht nötig. Im Haus frisst und vermehrt sie sich nicht.
risk_to_people:
  en: None. The spine is not a sting, though it smells if squeezed.
  de: Keine. Der Dorn ist kein Stachel. Wird sie gedrückt, riecht sie.
risk_to_pets:
  en: Only an unpleasant taste.
  de: Nur ein unangenehmer Geschmack.
cause:
  en: Warm walls with ivy or vines, and trees nearby.
  de: Warme Fassaden mit Efeu oder Wein und Bäume in der Nähe.
duration:
  en: They come in October and leave in March or April.
  de: Sie kommen im Oktober und gehen im März oder April.
professional_help:
  en: Not needed.
  de: Nicht nötig.
look_alikes:
  - pest_id: brown-marmorated-stink-bug
    difference: { en: No belly spine; streaks on the wing tip, de: Kein Bauchdorn; Striche auf der Flügelspitze }
immediate_steps:
  - id: move-it-somewhere-cool
    title: { en: Move it somewhere cool, de: An einen kühlen Ort setzen }
    detail: { en: "A shed or woodpile suits it. In a heated room it starves.", de: "Schuppen oder Holzstapel sind ideal. Im geheizten Zimmer verhungert sie." }
prevention_steps:
  - id: screen-windows-by-ivy
    title: { en: Screen windows by ivy, de: Fenster am Efeu schützen }
    detail: { en: "Mesh keeps them out on sunny autumn afternoons.", de: "Ein Fliegengitter hält sie an sonnigen Herbstnachmittagen draußen." }
