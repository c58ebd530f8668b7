id: giant-house-spider
scientific_name: Eratigena atrica
taxa: [Eratigena, Tegenaria]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 10
max_size_mm: 18
name: { en: Giant house spider, de: Große Winkelspinne }
aliases:
  en: [house spider, barn funnel weaver, funnel weaver]
  de: [Hauswinkelspinne, Hausspinne, Kellerspinne]
search_terms:
  en: [bath, long legs, fast, autumn, funnel web]
  de: [Badewanne, lange Beine, schnell, Herbst, Trichternetz]
tagline: { en: Fast but harmless, de: "Flink, aber harmlos" }
summary:
  en: Startling, but not dangerous. It eats insects and very rarely bites.
  de: Groß, aber ungefährlich. Sie frisst Insekten und beißt sehr selten.
appearance:
  en: A brown body of 10–18 mm with pale chevrons on the abdomen. The hairy legs span up to 10 cm.
  de: Brauner Körper von 10–18 mm mit hellen Winkelflecken auf dem Hinterleib. Die behaarten Beine spannen bis zu 10 cm.
life_cycle:
  en: Females stay in their webs for two years or more. Males wander in late summer and die by winter.
  de: Weibchen bleiben zwei Jahre und länger in ihrem Netz. Männchen wandern im Spätsommer umher und sterben bis zum Winter.
signs:
  en: A dense sheet web with a funnel in a corner, or a spider stuck in the bath.
  de: Ein dichter Netzteppich mit Trichter in einer Ecke oder eine Spinne, die in der Wanne festsitzt.
control:
  en: No treatment is needed. Leave it, or move it to a shed.
  de: Eine Bekämpfung ist nicht nötig. Lassen Sie sie in Ruhe oder bringen Sie sie in den Schuppen.
risk_to_people:
  en: It runs away. Bites are very rare and feel like a pinprick.
  de: Sie flieht. Bisse sind sehr selten und fühlen sich wie ein Nadelstich an.
risk_to_pets:
  en: None, even for a cat that eats it.
  de: Keine, auch nicht für eine Katze, die sie frisst.
cause:
  en: Those you see are mostly males looking for a mate. They fall into baths and do not come up the drain.
  de: Sie sehen meist Männchen auf Partnersuche. In die Wanne fallen sie hinein, aus dem Abfluss kommen sie nicht.
duration:
  en: The wandering lasts from August to October.
  de: Die Wanderzeit dauert von August bis Oktober.
professional_help:
  en: Not needed for this spider.
  de: Bei dieser Spinne nicht nötig.
look_alikes:
  - pest_id: nosferatu-spider
    difference: { en: "Stouter, and can climb glass", de: "Kräftiger, kann an Glas klettern" }
  - pest_id: cellar-spider
    difference: { en: "Thread-thin legs, hangs from ceilings", de: "Fadendünne Beine, hängt an der Decke" }
  - pest_id: false-widow
    difference: { en: "Round, glossy abdomen", de: "Runder, glänzender Hinterleib" }
  - pest_id: brown-recluse
    difference: { en: "Plain abdomen and violin mark; USA", de: "Einfarbiger Hinterleib, Geigenzeichnung; USA" }
immediate_steps:
  - id: carry-outside
    title: { en: Use a glass and card, de: Glas und Karte nehmen }
    detail: { en: "Lower a wide glass slowly, so as not to trap its legs.", de: "Senken Sie ein weites Glas langsam ab, damit kein Bein eingeklemmt wird." }
prevention_steps:
  - id: seal-doors
    title: { en: Close the gap under doors, de: Türspalt schließen }
    detail: { en: "A brush strip on the cellar door keeps most of them downstairs.", de: "Eine Bürstenleiste an der Kellertür hält die meisten unten." }
