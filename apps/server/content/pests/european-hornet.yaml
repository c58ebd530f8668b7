id: european-hornet
scientific_name: Vespa crabro
taxa: [Vespa crabro]
category: protected
verdict: harmless
legal_status: special
legal_notice_ids: [special]
hazards: [sting]
min_size_mm: 18
max_size_mm: 35
name: { en: European hornet, de: Europäische Hornisse }
aliases:
  en: [hornet, brown hornet, bell hornet]
  de: [Hornisse, Heimische Hornisse]
search_terms:
  en: [large wasp, night, lamp, hollow tree, nest, red-brown]
  de: [große Wespe, nachts, Lampe, Baumhöhle, Nest, rotbraun]
tagline: { en: Large but peaceable, de: "Groß, aber friedlich" }
summary:
  en: Protected in Germany. Peaceable, but it stings to defend its nest.
  de: In Deutschland geschützt. Friedlich, sticht aber am Nest.
appearance:
  en: A very large wasp, 18–35 mm long. Head, thorax and legs are marked red-brown, and the abdomen is mostly yellow.
  de: Eine sehr große Wespe von 18–35 mm. Kopf, Brust und Beine sind rotbraun gezeichnet, der Hinterleib ist überwiegend gelb.
life_cycle:
  en: A queen founds the nest in May. A few hundred workers hunt insects until the colony dies in autumn. The nest is not reused.
  de: Eine Königin gründet das Nest im Mai. Einige Hundert Arbeiterinnen jagen Insekten, bis das Volk im Herbst stirbt. Das Nest wird nicht wieder bezogen.
signs:
  en: A deep hum, visits to lit windows at night and a brown paper nest in a tree hollow, loft or nest box.
  de: Tiefes Brummen, nächtliche Besuche an hellen Fenstern und ein braunes Papiernest in Baumhöhle, Dachboden oder Nistkasten.
control:
  en: No treatment is needed. Do not catch the hornets or block, spray or move their nest.
  de: Eine Bekämpfung ist nicht nötig. Fangen Sie die Tiere nicht und verschließen, besprühen oder versetzen Sie das Nest nicht.
risk_to_people:
  en: The sting is no more dangerous than a wasp's. Call 112 (911 in North America) for breathlessness, faintness, a swollen face or a sting in the mouth.
  de: Der Stich ist nicht gefährlicher als der einer Wespe. Rufen Sie die 112 bei Atemnot, Schwindel, geschwollenem Gesicht oder einem Stich im Mund.
risk_to_pets:
  en: Keep pets from the nest. A sting in the mouth needs a vet at once.
  de: Halten Sie Tiere vom Nest fern. Bei einem Stich im Maul müssen sie sofort zum Tierarzt.
cause:
  en: Hollow trees are scarce, so queens use buildings. Light draws them off course at night.
  de: Baumhöhlen sind knapp, deshalb nutzen Königinnen Gebäude. Licht lenkt sie nachts vom Weg ab.
duration:
  en: The colony ends by early November.
  de: Das Volk stirbt bis Anfang November ab.
professional_help:
  en: If someone is allergic or the nest is by a door, ask the nature conservation authority for a hornet adviser.
  de: Bei einer Allergie oder einem Nest an der Tür vermittelt die Naturschutzbehörde einen Hornissenberater.
look_alikes:
  - pest_id: asian-hornet
    difference: { en: "Black thorax and yellow feet", de: "Schwarze Brust und gelbe Füße" }
  - pest_id: common-wasp
    difference: { en: "Smaller, with no red-brown", de: "Kleiner, ohne Rotbraun" }
  - pest_id: hoverfly
    difference: { en: "Huge eyes, tiny antennae and no waist", de: "Riesige Augen, winzige Fühler, keine Taille" }
  - pest_id: median-wasp
    difference: { en: "Smaller, with yellow shoulder marks", de: "Kleiner, mit gelber Schulterzeichnung" }
immediate_steps:
  - id: keep-distance
    title: { en: Stay 5 m from the nest, de: "5 m Abstand halten" }
    detail: { en: "Avoid vibration and keep out of the flight path.", de: "Vermeiden Sie Erschütterungen und bleiben Sie aus der Flugbahn." }
  - id: let-out
    title: { en: "Light off, window open", de: "Licht aus, Fenster auf" }
    detail: { en: "A hornet in the room then finds its own way out.", de: "So findet eine Hornisse im Zimmer selbst hinaus." }
prevention_steps:
  - id: fit-screens
    title: { en: Screen lit windows, de: Fliegengitter anbringen }
    detail: { en: "Switch off outdoor lamps on late summer nights.", de: "Beginnen Sie mit beleuchteten Fenstern und schalten Sie Außenlampen in Spätsommernächten aus." }
