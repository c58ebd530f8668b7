id: woodlouse
scientific_name: Porcellio scaber, Oniscus asellus
taxa: [Porcellio, Oniscus, Armadillidium, Oniscidea]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 10
max_size_mm: 18
name: { en: Woodlouse, de: Kellerassel }
aliases:
  en: [sowbug, pill bug, roly-poly, slater, woodlice]
  de: [Assel, Mauerassel, Rollassel]
search_terms:
  en: [cellar, damp, flowerpot, grey, armoured]
  de: [Keller, feucht, Blumentopf, grau, Panzer]
tagline: { en: Recycles dead leaves, de: Zersetzt Laub }
summary:
  en: A harmless crustacean that soon dries out indoors.
  de: Ein harmloses Krebstier, das im Haus bald austrocknet.
appearance:
  en: Oval and slate grey, 10–18 mm long, with overlapping plates and seven pairs of legs. Some kinds roll into a ball.
  de: Oval und schiefergrau, 10–18 mm lang, mit überlappenden Platten und sieben Beinpaaren. Manche Arten rollen sich zur Kugel.
life_cycle:
  en: The female carries her eggs in a moist pouch. The young look like small, pale adults. Woodlice live about 2 years.
  de: Das Weibchen trägt die Eier in einer feuchten Bruttasche. Die Jungen sehen aus wie kleine, blasse Erwachsene. Asseln leben etwa 2 Jahre.
signs:
  en: Groups under pots and mats, and dried-out ones by the garden door.
  de: Gruppen unter Töpfen und Matten und vertrocknete Tiere an der Terrassentür.
control:
  en: No treatment is needed. They eat decaying plants and leave sound wood alone.
  de: Eine Bekämpfung ist nicht nötig. Sie fressen moderndes Pflanzenmaterial und kein gesundes Holz.
risk_to_people:
  en: None. They cannot bite or sting.
  de: Keine. Sie können weder beißen noch stechen.
risk_to_pets:
  en: None. They are not poisonous.
  de: Keine. Sie sind ungiftig.
cause:
  en: They stray in from damp ground. Many living indoors point to a wet spot.
  de: Sie verirren sich aus feuchtem Boden herein. Viele lebende Tiere im Haus deuten auf eine nasse Stelle.
duration:
  en: In a dry room they last only a day or two.
  de: In trockenen Räumen überleben sie nur ein bis zwei Tage.
professional_help:
  en: If they keep appearing at one wall, have it checked for damp.
  de: Tauchen sie immer an derselben Wand auf, lassen Sie diese auf Feuchte prüfen.
look_alikes:
  - pest_id: millipede
    difference: { en: "Long and round, with far more legs", de: "Lang und rund, mit viel mehr Beinen" }
  - pest_id: silverfish
    difference: { en: "Slim and fast, with three tail bristles", de: "Schlank und flink, drei Schwanzfäden" }
immediate_steps:
  - id: carry-outside
    title: { en: Brush them outside, de: Nach draußen kehren }
    detail: { en: "The compost heap or a shady bed suits them.", de: "Der Kompost oder ein schattiges Beet ist ideal." }
prevention_steps:
  - id: clear-leaves
    title: { en: Clear leaves from the wall, de: Laub vom Haus entfernen }
    detail: { en: "Empty the light wells and move pots away from the door.", de: "Leeren Sie Lichtschächte und rücken Sie Töpfe von der Tür weg." }
