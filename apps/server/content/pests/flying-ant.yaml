id: flying-ant
scientific_name: Lasius spp.
taxa: [Lasius, Formicidae]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 4
max_size_mm: 9
name: { en: Flying ant, de: Fliegende Ameise }
aliases:
  en: [winged ant, ant swarmer, alate]
  de: [Flugameise, Geflügelte Ameise, Ameisenkönigin]
search_terms:
  en: [swarm, wings, humid day, July, paving]
  de: [Schwarm, Flügel, schwül, Juli, Hochzeitsflug]
tagline: { en: Gone in a day or two, de: Bald wieder weg }
summary:
  en: A mating flight that ends by itself.
  de: Ein Hochzeitsflug, der von selbst endet.
appearance:
  en: A dark ant of 4–9 mm with a pinched waist and bent antennae. The front wings are longer than the hind wings.
  de: Eine dunkle Ameise von 4–9 mm mit enger Taille und geknickten Fühlern. Die Vorderflügel sind länger als die Hinterflügel.
life_cycle:
  en: Young queens and males leave their nests together. After mating the males die and the queens shed their wings.
  de: Jungköniginnen und Männchen verlassen gemeinsam die Nester. Nach der Paarung sterben die Männchen, die Königinnen werfen die Flügel ab.
signs:
  en: Hundreds pour from paving on a sultry afternoon and gather at windows.
  de: An schwülen Nachmittagen quellen Hunderte aus dem Pflaster und sammeln sich an Fenstern.
control:
  en: No treatment is needed. Those that stray indoors rarely survive.
  de: Eine Bekämpfung ist nicht nötig. Ins Haus verirrte Tiere überleben selten.
risk_to_people:
  en: They have no sting and ignore your food.
  de: Sie haben keinen Stachel und gehen nicht an Ihr Essen.
risk_to_pets:
  en: None, even if a few are eaten.
  de: Keine, auch wenn einige gefressen werden.
cause:
  en: Warm, still weather sets off all the colonies in an area at once.
  de: Warmes, windstilles Wetter lässt alle Völker einer Gegend zugleich schwärmen.
duration:
  en: A few hours to 2 days.
  de: Wenige Stunden bis 2 Tage.
professional_help:
  en: If they emerge from indoor timber or have no waist, keep a few and ask a timber surveyor.
  de: Kommen sie aus Holz im Haus oder fehlt die Taille, bewahren Sie einige auf und fragen Sie einen Holzsachverständigen.
look_alikes:
  - pest_id: subterranean-termite
    difference: { en: "No waist, and four equal wings", de: "Ohne Taille, vier gleich lange Flügel" }
  - pest_id: carpenter-ant
    difference: { en: "Up to 18 mm, often from timber", de: "Bis 18 mm, oft aus Holz" }
  - pest_id: black-garden-ant
    difference: { en: "The wingless worker, walking in trails", de: "Die flügellose Arbeiterin auf ihrer Straße" }
immediate_steps:
  - id: wait-for-swarm
    title: { en: Wait for the flight to end, de: Den Flug abwarten }
    detail: { en: "Shut the windows if the swarm is outside. Open one if it is inside.", de: "Schließen Sie die Fenster, wenn der Schwarm draußen ist. Ist er drinnen, öffnen Sie eines." }
prevention_steps:
  - id: seal-gaps
    title: { en: Seal the crack afterwards, de: Ritze danach abdichten }
    detail: { en: "If they came out of the floor, close that spot once the flight is over.", de: "Kamen sie aus dem Boden, schließen Sie die Stelle nach dem Flug." }
