id: bean-weevil
scientific_name: Acanthoscelides obtectus
taxa: [Acanthoscelides obtectus, Callosobruchus, Bruchinae]
category: food
verdict: act_soon
legal_status: general
min_size_mm: 3
max_size_mm: 4
name: { en: Bean weevil, de: Speisebohnenkäfer }
aliases:
  en: [bean beetle, seed beetle, cowpea weevil]
  de: [Bohnenkäfer, Samenkäfer, Vierfleckiger Bohnenkäfer]
search_terms:
  en: [dried beans, lentils, chickpeas, round holes]
  de: [Bohnen, Linsen, Kichererbsen, runde Löcher]
tagline: { en: In dried pulses, de: In Hülsenfrüchten }
summary:
  en: Find the bag of pulses and you have found the source.
  de: Die Quelle ist meist eine einzige Tüte Hülsenfrüchte.
appearance:
  en: A mottled, grey-brown teardrop of 3–4 mm with no snout. The wing cases leave the tip of the body bare.
  de: Ein graubraun gescheckter, tropfenförmiger Käfer von 3–4 mm ohne Rüssel. Die Flügeldecken lassen das Körperende frei.
life_cycle:
  en: Larvae grow unseen inside the seed. A generation takes 4–8 weeks in a warm kitchen.
  de: Die Larven wachsen unsichtbar im Samen. Eine Generation braucht in der warmen Küche 4–8 Wochen.
signs:
  en: Neat round holes or thin windows in beans, and beetles flying to the light.
  de: Kreisrunde Löcher oder dünne Fenster in Bohnen und Käfer, die zum Licht fliegen.
control:
  en: Discard infested pulses and freeze the rest. Other foods are not attacked.
  de: Entsorgen Sie befallene Hülsenfrüchte und frieren Sie den Rest ein. Andere Vorräte werden nicht befallen.
risk_to_people:
  en: It does not bite. Infested beans are unfit to eat.
  de: Er beißt nicht. Befallene Bohnen sind ungenießbar.
risk_to_pets:
  en: None, but do not use infested pulses as feed.
  de: Keine, aber verfüttern Sie befallene Ware nicht.
cause:
  en: It was already inside bought or home-grown beans.
  de: Er steckte schon in gekauften oder selbst geernteten Bohnen.
duration:
  en: The last beetles die 2–4 weeks after the source is gone.
  de: Die letzten Käfer sterben 2–4 Wochen nach dem Entfernen der Quelle.
professional_help:
  en: Only needed if beetles still appear after eight weeks.
  de: Nur nötig, wenn nach acht Wochen noch Käfer auftauchen.
look_alikes:
  - pest_id: grain-weevil
    difference: { en: "Long snout; in rice, grain or pasta", de: "Langer Rüssel; in Reis, Getreide oder Nudeln" }
  - pest_id: varied-carpet-beetle
    difference: { en: Round and domed; its larvae eat wool, de: Rund und gewölbt; die Larven fressen Wolle }
immediate_steps:
  - id: discard-holed-pulses
    title: { en: Discard holed pulses, de: Löchriges entsorgen }
    detail: { en: Seal the whole pack in a bag and take it to the outside bin., de: Bringen Sie die ganze Packung verschlossen in die Mülltonne. }
  - id: freeze-rest
    title: { en: Freeze the rest, de: Den Rest einfrieren }
    detail: { en: Give other pulses 7 days at −18 °C., de: Legen Sie übrige Hülsenfrüchte 7 Tage bei −18 °C ins Gefriergerät. }
  - id: vacuum-shelf
    title: { en: Vacuum the shelf, de: Fach aussaugen }
    detail: { en: One stray bean can hold a dozen larvae., de: Eine verlorene Bohne kann ein Dutzend Larven enthalten. }
prevention_steps:
  - id: use-sealed-jars
    title: { en: Use sealed jars, de: Dichte Gläser nutzen }
    detail: { en: The beetles chew through thin bags., de: Dünne Tüten beißen die Käfer durch. }
  - id: freeze-harvest
    title: { en: Freeze your harvest, de: Ernte vorfrieren }
    detail: { en: "Dry home-grown beans well, then freeze them for a week.", de: Trocknen Sie eigene Bohnen gut und frieren Sie sie eine Woche ein. }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 56]
  clear_after_days: 42
  escalate_after_days: 56
  instruction:
    en: Count live beetles in the cupboard and at the window.
    de: Zählen Sie lebende Käfer im Schrank und am Fenster.
  next_step:
    en: Check seed packets, baking beans and bean-filled toys.
    de: Prüfen Sie Saatgut, Blindbackbohnen und Bohnensäckchen.
