id: dusky-cockroach
scientific_name: Ectobius lapponicus, E. sylvestris
taxa: [Ectobius lapponicus, Ectobius sylvestris]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 7
max_size_mm: 13
name: { en: Dusky cockroach, de: Gemeine Waldschabe }
aliases:
  en: [forest cockroach, Lapland cockroach]
  de: [Echte Waldschabe, Lapplandschabe, Dunkle Waldschabe]
search_terms:
  en: [woods, daytime, summer, patio door]
  de: [Wald, tagsüber, Sommer, Terrassentür]
tagline: { en: Woodland stray, de: Gast aus dem Wald }
summary:
  en: A stray from outdoors that cannot breed in your home.
  de: Ein Irrgast, der sich im Haus nicht vermehren kann.
appearance:
  en: Grey-brown and 7–13 mm long, with one dark, pale-edged patch behind the head. Males fly by day.
  de: Graubraun, 7–13 mm, mit einem dunklen, hell gerandeten Fleck hinter dem Kopf. Die Männchen fliegen am Tag.
life_cycle:
  en: It develops over two years in leaf litter. Adults appear from May to September.
  de: Sie entwickelt sich zwei Jahre lang im Falllaub. Erwachsene gibt es von Mai bis September.
signs:
  en: Single insects in plain view near windows, with no droppings or egg cases.
  de: Einzelne Tiere offen in Fensternähe, ohne Kotspuren oder Eipakete.
control:
  en: No treatment is needed. Indoors it dries out within days.
  de: Eine Bekämpfung ist nicht nötig. Im Haus vertrocknet sie binnen Tagen.
risk_to_people:
  en: None. It eats decaying plants and ignores your food.
  de: Keine. Sie frisst welke Pflanzenteile und geht nicht an Vorräte.
risk_to_pets:
  en: None, even if swallowed.
  de: Keine, auch wenn sie gefressen wird.
cause:
  en: Open doors and windows near woods or hedges.
  de: Offene Türen und Fenster nahe Wald oder Hecken.
duration:
  en: Visits stop in autumn.
  de: Im Herbst hören die Besuche auf.
professional_help:
  en: Have one identified if you see them in winter or in the kitchen at night.
  de: Lassen Sie ein Tier bestimmen, wenn Sie welche im Winter oder nachts in der Küche sehen.
look_alikes:
  - pest_id: german-cockroach
    difference: { en: "Two dark stripes, flees light", de: "Zwei dunkle Streifen, lichtscheu" }
  - pest_id: amber-wood-cockroach
    difference: { en: Plain amber shield with no dark patch, de: Bernsteinfarbener Schild ohne dunklen Fleck }
  - pest_id: brown-banded-cockroach
    difference: { en: Two pale cross-bands; lives in furniture, de: Zwei helle Querbinden; lebt in Möbeln }
immediate_steps:
  - id: carry-it-outside
    title: { en: Carry it outside, de: Nach draußen setzen }
    detail: { en: "Use a glass and a card, and release it under a shrub.", de: Setzen Sie sie mit Glas und Karte unter einen Strauch. }
prevention_steps:
  - id: fit-insect-screens
    title: { en: Fit insect screens, de: Fliegengitter anbringen }
    detail: { en: Start with the windows that face the trees., de: Beginnen Sie mit den Fenstern zur Waldseite. }
