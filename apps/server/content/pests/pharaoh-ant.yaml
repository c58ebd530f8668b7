id: pharaoh-ant
scientific_name: Monomorium pharaonis
taxa: [Monomorium pharaonis]
category: hygiene
verdict: act_today
legal_status: general
min_size_mm: 1.5
max_size_mm: 2.5
name: { en: Pharaoh ant, de: Pharaoameise }
aliases:
  en: [pharaoh's ant]
  de: [Pharao-Ameise]
search_terms:
  en: [tiny ants, yellow ants, winter, block of flats, sockets]
  de: [winzige Ameisen, gelbe Ameisen, Winter, Mehrfamilienhaus, Steckdose]
tagline: { en: Never spray, de: Niemals sprühen }
summary:
  en: Do not spray. The whole building needs professional baiting.
  de: Nicht sprühen. Das ganze Haus braucht eine fachgerechte Köderbehandlung.
appearance:
  en: Only about 2 mm long and amber-yellow, with a darker tip to the abdomen and two nodes at the waist.
  de: Nur etwa 2 mm lang und bernsteingelb, mit dunklerer Hinterleibsspitze und zwei Knoten an der Taille.
life_cycle:
  en: Colonies have many queens and breed all year, taking about six weeks from egg to worker. A disturbed colony splits into new ones.
  de: Die Völker haben viele Königinnen und brüten ganzjährig, vom Ei zur Arbeiterin in etwa sechs Wochen. Bei Störung teilen sie sich.
signs:
  en: Fine trails from tile joints, sockets or heating pipes to meat, sweets and water, even in winter.
  de: Feine Straßen von Fugen, Steckdosen oder Heizrohren zu Fleisch, Süßem und Wasser, auch im Winter.
control:
  en: Only a bait made for this species reaches the queens. Sprays and powders spread the ants through the building.
  de: Nur ein Köder für genau diese Art erreicht die Königinnen. Sprays und Pulver verteilen die Ameisen im ganzen Haus.
risk_to_people:
  en: They carry germs onto food and are drawn to wounds. Take particular care of babies and bedridden people.
  de: Sie tragen Keime auf Lebensmittel und werden von Wunden angelockt. Achten Sie besonders auf Säuglinge und Bettlägerige.
risk_to_pets:
  en: They invade food bowls and terrariums. Keep pets away from bait.
  de: Sie befallen Futternäpfe und Terrarien. Halten Sie Tiere von Ködern fern.
cause:
  en: They arrive in luggage, goods or appliances and spread along warm pipes. Cleanliness has little to do with it.
  de: Sie kommen mit Gepäck, Waren oder Geräten und wandern an warmen Leitungen weiter. Mit Sauberkeit hat das wenig zu tun.
duration:
  en: Baiting usually takes 3–6 months.
  de: Die Köderbehandlung dauert meist 3–6 Monate.
professional_help:
  en: Always. A certified pest controller must inspect and treat all the flats together.
  de: Immer. Ein geprüfter Schädlingsbekämpfer muss alle Wohnungen gemeinsam prüfen und behandeln.
look_alikes:
  - pest_id: black-garden-ant
    difference: { en: "Dark, twice the size, comes from outdoors", de: "Dunkel, doppelt so groß, kommt von draußen" }
  - pest_id: brown-tree-ant
    difference: { en: "Larger, and pushes out wood crumbs", de: "Größer, wirft Holzkrümel aus" }
  - pest_id: pavement-ant
    difference: { en: "Dark brown, with sand heaps on paving", de: "Dunkelbraun, mit Sandhäufchen im Pflaster" }
immediate_steps:
  - id: use-no-spray-or-powder
    title: { en: Use no spray or powder, de: "Kein Spray, kein Pulver" }
    detail: { en: "Leave the trails and cracks as they are so the colony does not split.", de: "Lassen Sie Straßen und Ritzen, wie sie sind, damit sich das Volk nicht teilt." }
  - id: keep-few-ants
    title: { en: Keep a few ants, de: Einige Tiere sichern }
    detail: { en: "Pick them up with clear tape so the species can be confirmed.", de: "Nehmen Sie sie mit Klebefilm auf, damit die Art bestätigt werden kann." }
  - id: call-in-professional
    title: { en: Call in a professional, de: Fachbetrieb einschalten }
    detail: { en: "Tell your landlord in writing today. If you own the home, book a pest controller.", de: "Informieren Sie heute schriftlich den Vermieter. Als Eigentümer beauftragen Sie selbst einen Schädlingsbekämpfer." }
prevention_steps:
  - id: seal-food-away
    title: { en: Seal food away, de: Lebensmittel verschließen }
    detail: { en: "Use jars with rubber seals and clear pet bowls after meals.", de: "Nutzen Sie Gläser mit Gummidichtung und räumen Sie Näpfe nach dem Füttern weg." }
  - id: check-what-you-move
    title: { en: Check what you move, de: Umzugsgut prüfen }
    detail: { en: "A small nest can travel in a coffee machine, computer or box.", de: "Ein kleines Nest kann in Kaffeemaschine, Computer oder Karton mitreisen." }
follow_up:
  count_method: sighting
  check_days: [14, 28, 56, 84, 126, 180]
  clear_after_days: 56
  escalate_after_days: 14
  instruction:
    en: Count the ants passing one point of the trail in a minute.
    de: Zählen Sie eine Minute lang die Ameisen an derselben Stelle der Straße.
  next_step:
    en: Ask the pest controller to change the bait and check every neighbouring flat.
    de: Bitten Sie den Fachbetrieb, den Köder zu wechseln und alle Nachbarwohnungen zu prüfen.
