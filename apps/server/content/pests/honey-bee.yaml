id: honey-bee
scientific_name: Apis mellifera
taxa: [Apis mellifera]
category: garden
verdict: harmless
legal_status: domestic
legal_notice_ids: [honey-bee]
hazards: [sting]
min_size_mm: 11
max_size_mm: 15
name: { en: Honey bee, de: Honigbiene }
aliases:
  en: [honeybee, western honey bee, hive bee]
  de: [Biene, Westliche Honigbiene, Imme]
search_terms:
  en: [swarm, cluster, pollen, chimney, beekeeper]
  de: [Schwarm, Traube, Pollen, Schornstein, Imker]
tagline: { en: A beekeeper can help, de: Ein Fall für Imker }
summary:
  en: They can sting, so leave them be. A beekeeper will collect a swarm.
  de: Sie können stechen, lassen Sie sie in Ruhe. Einen Schwarm holt ein Imker ab.
appearance:
  en: Brown to amber, 11–15 mm long, with a furry thorax and no bright yellow. It often carries pollen on its hind legs.
  de: Braun bis bernsteinfarben, 11–15 mm lang, mit pelziger Brust und ohne grelles Gelb. An den Hinterbeinen trägt sie oft Pollen.
life_cycle:
  en: A colony lives for years. In May and June it divides, and the old queen leaves with thousands of workers.
  de: Ein Volk lebt viele Jahre. Im Mai und Juni teilt es sich, und die alte Königin zieht mit Tausenden Arbeiterinnen aus.
signs:
  en: A humming cluster on a branch, bees drinking at a pond, or steady traffic at a hole in a wall.
  de: Eine summende Traube am Ast, trinkende Bienen am Teich oder steter Flugverkehr an einem Mauerloch.
control:
  en: No treatment is needed. Never spray bees or block their entrance, as poison can reach other hives.
  de: Eine Bekämpfung ist nicht nötig. Besprühen Sie Bienen nie und verschließen Sie kein Flugloch. Gift kann in andere Stöcke gelangen.
risk_to_people:
  en: Scrape a sting out at once. Call 112 (911 in North America) for breathlessness, faintness, a swollen face or a sting in the mouth.
  de: Kratzen Sie den Stachel sofort heraus. Rufen Sie die 112 bei Atemnot, Schwindel, geschwollenem Gesicht oder einem Stich im Mund.
risk_to_pets:
  en: Keep pets away from a swarm. A sting in the mouth needs a vet at once.
  de: Halten Sie Tiere vom Schwarm fern. Bei einem Stich im Maul müssen sie sofort zum Tierarzt.
cause:
  en: A swarm rests while scouts look for a home. Single bees come for flowers and water.
  de: Ein Schwarm rastet, während Kundschafterinnen eine Bleibe suchen. Einzelne Bienen kommen wegen Blüten und Wasser.
duration:
  en: A swarm usually moves on within 1–3 days.
  de: Ein Schwarm zieht meist nach 1–3 Tagen weiter.
professional_help:
  en: Call a local beekeeper for a swarm, and quickly if bees enter a wall or chimney.
  de: Rufen Sie bei einem Schwarm den Imkerverein an, und zwar rasch, wenn Bienen in Wand oder Schornstein ziehen.
look_alikes:
  - pest_id: common-wasp
    difference: { en: "Bright yellow and almost hairless", de: "Grellgelb und fast unbehaart" }
  - pest_id: bumblebee
    difference: { en: "Rounder, with thick banded fur", de: "Runder, mit dichtem, gebändertem Pelz" }
  - pest_id: mason-bee
    difference: { en: "Rust-red fur, nests alone in holes", de: "Rostroter Pelz, nistet einzeln in Löchern" }
  - pest_id: hoverfly
    difference: { en: "Two wings and huge eyes", de: "Zwei Flügel und riesige Augen" }
immediate_steps:
  - id: keep-distance
    title: { en: Give a swarm 5 m, de: "5 m Abstand zum Schwarm" }
    detail: { en: "Close nearby windows and keep children back.", de: "Schließen Sie nahe Fenster und halten Sie Kinder zurück." }
  - id: call-beekeeper
    title: { en: Call a beekeeper, de: Imker anrufen }
    detail: { en: "Say where the swarm hangs and how high up.", de: "Sagen Sie, wo und wie hoch der Schwarm hängt." }
prevention_steps:
  - id: rinse-jars
    title: { en: Rinse honey jars, de: Honiggläser ausspülen }
    detail: { en: "Leftovers attract bees and can spread brood disease.", de: "Reste locken Bienen an und können Brutkrankheiten verbreiten." }
