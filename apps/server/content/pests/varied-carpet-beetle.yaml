id: varied-carpet-beetle
scientific_name: Anthrenus verbasci
taxa: [Anthrenus verbasci, Anthrenus scrophulariae, Anthrenus museorum, Anthrenus]
category: textile
verdict: act_soon
legal_status: general
min_size_mm: 2
max_size_mm: 4
name: { en: Carpet beetle, de: Teppichkäfer }
aliases:
  en: [varied carpet beetle, museum beetle, common carpet beetle]
  de: [Wollkrautblütenkäfer, Museumskäfer, Kabinettkäfer]
search_terms:
  en: [windowsill, speckled, round, spring, wool]
  de: [Fensterbank, gescheckt, rund, Frühling, Wolle]
tagline: { en: Larvae eat wool, de: Larven fressen Wolle }
summary:
  en: The beetle eats pollen. Look for its larvae in wool.
  de: Der Käfer frisst Pollen. Suchen Sie seine Larven in Wolle.
appearance:
  en: Round, domed and 2–4 mm long, with a mottled pattern of white, ochre and black scales. It plays dead when touched.
  de: Rund, gewölbt und 2–4 mm lang, mit weißen, ockerfarbenen und schwarzen Schuppen gescheckt. Bei Berührung stellt er sich tot.
life_cycle:
  en: The larvae need about a year. Adults emerge in spring, head for the light and live a few weeks.
  de: Die Larven brauchen etwa ein Jahr. Die Käfer schlüpfen im Frühjahr, streben zum Licht und leben wenige Wochen.
signs:
  en: Beetles on windowsills, with bristly larval skins in dark corners nearby.
  de: Käfer auf der Fensterbank und borstige Larvenhäute in dunklen Ecken in der Nähe.
control:
  en: One beetle may have flown in. If there are more, find the larvae, vacuum and freeze what they feed on. Moth products do not help.
  de: Ein einzelner Käfer kann zugeflogen sein. Bei mehreren suchen Sie die Larven, saugen gründlich und frieren Befallenes ein. Mottenmittel helfen nicht.
risk_to_people:
  en: The beetles do not bite. Larval bristles sometimes irritate skin.
  de: Die Käfer beißen nicht. Die Borsten der Larven reizen manchmal die Haut.
risk_to_pets:
  en: None. Fur in pet beds can feed the larvae.
  de: Keine. Haare im Körbchen können die Larven ernähren.
cause:
  en: They fly in from flowers or old bird nests and lay eggs on wool and hair.
  de: Sie fliegen von Blüten oder alten Vogelnestern zu und legen Eier an Wolle und Haare.
duration:
  en: Sightings fall within 2 months. Next spring shows whether they have gone.
  de: Die Funde sinken binnen 2 Monaten. Das nächste Frühjahr zeigt, ob sie weg sind.
professional_help:
  en: Ask for help after 8 weeks without improvement, or if antiques or taxidermy are damaged.
  de: Holen Sie Hilfe nach 8 Wochen ohne Besserung oder bei Schäden an Antiquitäten und Tierpräparaten.
look_alikes:
  - pest_id: bed-bug
    difference: { en: "Flat, plain red-brown and wingless", de: "Flach, einfarbig rotbraun, flügellos" }
  - pest_id: fur-beetle
    difference: { en: "Longer, black with two white dots", de: "Länglicher, schwarz mit zwei weißen Punkten" }
  - pest_id: berlin-beetle
    difference: { en: "Narrow, with three pale bands", de: "Schmal, mit drei hellen Binden" }
immediate_steps:
  - id: find-larvae
    title: { en: Look for larvae, de: Larven suchen }
    detail: { en: "Check rug edges, woollens and the space under the bed.", de: "Prüfen Sie Teppichränder, Wollsachen und den Platz unter dem Bett." }
  - id: vacuum-cracks
    title: { en: Vacuum sills and cracks, de: Fensterbänke und Ritzen saugen }
    detail: { en: "Repeat weekly and empty the vacuum outside.", de: "Wiederholen Sie das wöchentlich und leeren Sie den Sauger draußen." }
  - id: treat-textiles
    title: { en: Freeze damaged wool, de: Befallene Wolle einfrieren }
    detail: { en: "Leave it bagged for 14 days at −18 °C.", de: "Lassen Sie sie verpackt 14 Tage bei −18 °C." }
prevention_steps:
  - id: fit-screens
    title: { en: Screen the windows, de: Fliegengitter anbringen }
    detail: { en: "Fine mesh keeps the beetles out from April to June.", de: "Feines Gewebe hält die Käfer von April bis Juni fern." }
  - id: store-sealed
    title: { en: Store wool sealed, de: Wolle dicht lagern }
    detail: { en: "Put it away clean, in tight boxes.", de: "Legen Sie sie sauber in dichte Boxen." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 42, 56, 84]
  clear_after_days: 56
  escalate_after_days: 56
  instruction:
    en: Count beetles on the windowsills and live larvae in dark corners, then remove them.
    de: Zählen Sie Käfer auf den Fensterbänken und lebende Larven in dunklen Ecken und entfernen Sie sie.
  next_step:
    en: Search the room with the most beetles, including floor gaps and the shutter box.
    de: Durchsuchen Sie den Raum mit den meisten Käfern, auch Bodenritzen und Rollladenkasten.
