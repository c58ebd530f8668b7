id: firebug
scientific_name: Pyrrhocoris apterus
taxa: [Pyrrhocoris apterus]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 9
max_size_mm: 12
name: { en: Firebug, de: Feuerwanze }
aliases:
  en: [European firebug, red firebug]
  de: [Gemeine Feuerwanze, Feuerkäfer, Schusterkäfer]
search_terms:
  en: [red and black, lime tree, mallow, cluster, spring]
  de: [rot-schwarz, Linde, Malve, Hibiskus, Frühling]
tagline: { en: Harms no plants, de: Schadet nicht }
summary:
  en: Harmless to you and your garden, even in crowds.
  de: Für Sie und den Garten harmlos, auch in Massen.
appearance:
  en: Flat, 9–12 mm long and bright red, with a black head and two round black dots. Most cannot fly.
  de: Flach, 9–12 mm lang und leuchtend rot, mit schwarzem Kopf und zwei runden schwarzen Punkten. Die meisten können nicht fliegen.
life_cycle:
  en: Adults winter in leaf litter and mate in spring, joined tail to tail. The young are mostly red.
  de: Sie überwintern im Laub und paaren sich im Frühjahr, Hinterleib an Hinterleib. Die Jungtiere sind überwiegend rot.
signs:
  en: Dense groups basking on walls and at the foot of lime trees.
  de: Dichte Gruppen sonnen sich an Mauern und am Fuß von Linden.
control:
  en: No treatment is needed. They suck fallen seeds and leave plants unharmed.
  de: Eine Bekämpfung ist nicht nötig. Sie saugen an abgefallenen Samen und schaden Pflanzen nicht.
risk_to_people:
  en: None. They neither bite nor sting.
  de: Keine. Sie beißen und stechen nicht.
risk_to_pets:
  en: They taste bad, so pets soon leave them alone.
  de: Sie schmecken schlecht, Haustiere lassen sie bald in Ruhe.
cause:
  en: Seeds of lime, mallow and hibiscus beside a warm, sunny spot.
  de: Samen von Linde, Malve und Hibiskus neben einem warmen Sonnenplatz.
duration:
  en: The large spring gatherings break up within weeks.
  de: Die großen Ansammlungen im Frühjahr lösen sich nach einigen Wochen auf.
professional_help:
  en: Not needed, whatever their number.
  de: Nicht nötig, egal wie viele es sind.
look_alikes:
  - pest_id: boxelder-bug
    difference: { en: Black with thin red lines; North America, de: Schwarz mit dünnen roten Linien; Nordamerika }
immediate_steps:
  - id: let-them-bask
    title: { en: Let them bask, de: Gewähren lassen }
    detail: { en: "If they block a doorway, brush them gently into a bucket and move them.", de: "Stören sie am Eingang, kehren Sie sie sanft in einen Eimer und setzen Sie sie um." }
prevention_steps:
  - id: sweep-up-seeds
    title: { en: Sweep up seeds, de: Samen auffegen }
    detail: { en: "Clear lime and hibiscus seeds from the terrace in autumn.", de: "Entfernen Sie im Herbst Linden- und Hibiskussamen von der Terrasse." }
