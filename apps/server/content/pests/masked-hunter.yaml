id: masked-hunter
scientific_name: Reduvius personatus
taxa: [Reduvius personatus]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 15
max_size_mm: 18
name: { en: Masked hunter, de: Staubwanze }
aliases:
  en: [dust bug, masked assassin bug, masked bed bug hunter]
  de: [Maskierter Strolch, Große Raubwanze, Kotwanze]
search_terms:
  en: [walking dust, lint, attic, black bug]
  de: [laufender Staub, Fussel, Dachboden, schwarze Wanze]
tagline: { en: Disguised as dust, de: Als Staub getarnt }
summary:
  en: It hunts household insects. Do not pick it up, as its bite hurts.
  de: Sie jagt Insekten im Haus. Nicht anfassen, ihr Stich schmerzt.
appearance:
  en: Adults are brown-black, 15–18 mm, with a short curved beak. The smaller young coat themselves in dust.
  de: Erwachsene sind braunschwarz, 15–18 mm, mit kurzem gebogenem Rüssel. Die kleineren Larven tarnen sich mit Staub.
life_cycle:
  en: The young take one to two years to mature. Adults fly to lights in early summer.
  de: Die Larven brauchen ein bis zwei Jahre. Erwachsene fliegen im Frühsommer ans Licht.
signs:
  en: A single ball of fluff that walks on six legs.
  de: Eine einzelne Staubflocke, die auf sechs Beinen läuft.
control:
  en: No treatment is needed. It stays only while there is prey.
  de: Eine Bekämpfung ist nicht nötig. Sie bleibt nur, solange es Beute gibt.
risk_to_people:
  en: If squeezed, it gives a bite as painful as a bee sting. It does not suck blood or carry Chagas disease.
  de: Gedrückt sticht sie so schmerzhaft wie eine Biene. Sie saugt kein Blut und überträgt kein Chagas.
risk_to_pets:
  en: A curious pet may get a painful but passing jab.
  de: Ein neugieriges Tier kann einen schmerzhaften Stich abbekommen, der abklingt.
cause:
  en: Dry, dusty corners with silverfish or beetle larvae.
  de: Trockene, staubige Ecken mit Silberfischchen oder Käferlarven.
duration:
  en: It is usually a one-off find.
  de: Meist bleibt es bei einem Einzelfund.
professional_help:
  en: If you find many, have someone look for what they are eating. In the Americas, have one with a straight beak or orange-striped edges identified, as it may be a kissing bug.
  de: Finden Sie viele, lassen Sie nach ihrer Beute suchen. Lassen Sie in Amerika Tiere mit geradem Rüssel oder orange gestreiftem Rand bestimmen, denn es können blutsaugende Raubwanzen sein.
look_alikes:
  - pest_id: bed-bug
    difference: { en: "Far smaller, flat and red-brown", de: "Viel kleiner, flach und rotbraun" }
  - pest_id: western-conifer-seed-bug
    difference: { en: "Patterned brown, with flared hind legs", de: "Braun gemustert, mit verbreiterten Hinterbeinen" }
immediate_steps:
  - id: move-it-in-glass
    title: { en: Move it in a glass, de: Im Glas umsetzen }
    detail: { en: Release it in a shed without touching it., de: Setzen Sie sie ohne Berührung in einen Schuppen. }
prevention_steps:
  - id: vacuum-dusty-corners
    title: { en: Vacuum dusty corners, de: Staubecken saugen }
    detail: { en: That removes both its disguise and its prey., de: So verschwinden Tarnung und Beute. }
