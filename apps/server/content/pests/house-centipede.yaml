id: house-centipede
scientific_name: Scutigera coleoptrata
taxa: [Scutigera coleoptrata]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 25
max_size_mm: 30
name: { en: House centipede, de: Spinnenläufer }
aliases:
  en: [hundred-legger, thousand-legger]
  de: [Spinnenassel, Hundertfüßer]
search_terms:
  en: [many legs, fast, wall, basement, bathroom]
  de: [viele Beine, schnell, Wand, Keller, Bad]
tagline: { en: Hunts insects, de: Jagt Insekten }
summary:
  en: Startling, but it eats insects and nips only if squeezed.
  de: Erschreckend flink. Er frisst Insekten und zwickt nur, wenn man ihn drückt.
appearance:
  en: A yellowish-grey body of 25–30 mm with three dark stripes. Fifteen pairs of very long, banded legs make it look much bigger.
  de: Gelblich grauer Körper von 25–30 mm mit drei dunklen Streifen. Fünfzehn sehr lange, geringelte Beinpaare lassen ihn viel größer wirken.
life_cycle:
  en: The young hatch with four pairs of legs and gain more as they moult. Adults live for several years.
  de: Die Jungen schlüpfen mit vier Beinpaaren und bekommen beim Häuten weitere. Sie werden mehrere Jahre alt.
signs:
  en: One animal racing across a wall at night, or stuck in the sink. It leaves no damage.
  de: Ein einzelnes Tier rast nachts über die Wand oder sitzt im Waschbecken fest. Schäden hinterlässt es nicht.
control:
  en: No treatment is needed. With less damp and less prey, it moves on.
  de: Eine Bekämpfung ist nicht nötig. Mit weniger Feuchte und Beute zieht er weiter.
risk_to_people:
  en: It flees from people. If squeezed it may nip, which feels like a mild sting.
  de: Er flieht vor Menschen. Wird er gedrückt, kann er zwicken, ähnlich einem leichten Stich.
risk_to_pets:
  en: At most a brief nip for a cat that catches one.
  de: Höchstens ein kurzes Zwicken für eine Katze, die ihn fängt.
cause:
  en: Mild, humid rooms with silverfish, flies or spiders to hunt.
  de: Milde, feuchte Räume, in denen er Silberfischchen, Fliegen oder Spinnen findet.
duration:
  en: Single sightings are normal, mostly in spring and autumn.
  de: Einzelne Begegnungen sind normal, vor allem im Frühjahr und Herbst.
professional_help:
  en: Not needed. If you see them daily, find out what they are feeding on.
  de: Nicht nötig. Sehen Sie täglich welche, suchen Sie nach ihrer Beute.
look_alikes:
  - pest_id: millipede
    difference: { en: "Slow, with short legs, and coils up", de: "Langsam, kurzbeinig, rollt sich ein" }
  - pest_id: long-tailed-silverfish
    difference: { en: Six legs and three tail bristles, de: Sechs Beine und drei Schwanzfäden }
immediate_steps:
  - id: leave-it-or-carry-it-out
    title: { en: Leave it or carry it out, de: Dulden oder hinaustragen }
    detail: { en: "Cover it with a large glass, slide card underneath and release it by a wall.", de: "Stülpen Sie ein großes Glas darüber, schieben Sie Pappe darunter und setzen Sie ihn an eine Mauer." }
prevention_steps:
  - id: dry-out-damp-rooms
    title: { en: Dry out damp rooms, de: Feuchte Räume trocknen }
    detail: { en: "Below 55% humidity, both the hunter and its prey become scarce.", de: "Unter 55 % Luftfeuchte werden Jäger und Beute selten." }
