id: earwig
scientific_name: Forficula auricularia
taxa: [Forficula auricularia, Forficula, Dermaptera]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 10
max_size_mm: 16
name: { en: Earwig, de: Ohrwurm }
aliases:
  en: [European earwig, pincher bug]
  de: [Ohrenkneifer, Ohrenschliefer, Ohrenhöhler]
search_terms:
  en: [pincers, flower pot, laundry, dahlia]
  de: [Zange, Blumentopf, Wäsche, Dahlie]
tagline: { en: Eats aphids, de: Frisst Blattläuse }
summary:
  en: Harmless, and useful in the garden. It has no interest in ears.
  de: Harmlos und im Garten nützlich. Ohren interessieren ihn nicht.
appearance:
  en: Glossy brown and 10–16 mm long, with very short wing cases and a pair of pincers at the rear.
  de: Glänzend braun, 10–16 mm lang, mit sehr kurzen Flügeldecken und einer Zange am Hinterende.
life_cycle:
  en: The female guards her eggs in the soil over winter. The young are fully grown by midsummer.
  de: Das Weibchen bewacht seine Eier über den Winter im Boden. Im Hochsommer sind die Jungen ausgewachsen.
signs:
  en: Groups in tight, dark hiding places by day, and the odd nibbled petal.
  de: Tagsüber Gruppen in engen, dunklen Verstecken, gelegentlich angeknabberte Blüten.
control:
  en: No treatment is needed. They do not breed in dry rooms.
  de: Eine Bekämpfung ist nicht nötig. In trockenen Räumen vermehren sie sich nicht.
risk_to_people:
  en: The pincers give a faint pinch at most and have no venom.
  de: Die Zange zwickt höchstens leicht und ist ungiftig.
risk_to_pets:
  en: None, even if swallowed.
  de: Keine, auch wenn einer verschluckt wird.
cause:
  en: They ride in on washing, flowers and fruit, or shelter from heat and heavy rain.
  de: Sie kommen mit Wäsche, Blumen und Obst herein oder fliehen vor Hitze und Starkregen.
duration:
  en: Visits peak in July and August and end in autumn.
  de: Die meisten kommen im Juli und August, im Herbst ist es vorbei.
professional_help:
  en: Not needed.
  de: Nicht nötig.
look_alikes:
  - pest_id: silverfish
    difference: { en: "Silvery, with three soft tail bristles", de: "Silbrig, mit drei weichen Schwanzfäden" }
immediate_steps:
  - id: put-it-in-garden
    title: { en: Put it in the garden, de: In den Garten setzen }
    detail: { en: "Release it near roses or a fruit tree, where it hunts aphids.", de: "Setzen Sie ihn an Rosen oder einen Obstbaum, wo er Blattläuse jagt." }
prevention_steps:
  - id: shake-things-out
    title: { en: Shake things out, de: Vorher ausschütteln }
    detail: { en: "Shake washing, cushions and cut flowers before bringing them in.", de: "Schütteln Sie Wäsche, Polster und Schnittblumen aus, bevor Sie sie hereinholen." }
