id: brown-dog-tick
scientific_name: Rhipicephalus sanguineus
taxa: [Rhipicephalus sanguineus]
category: hygiene
verdict: act_today
legal_status: general
hazards: [pet-parasite]
min_size_mm: 3
max_size_mm: 12
name: { en: Brown dog tick, de: Braune Hundezecke }
aliases:
  en: [kennel tick]
  de: [Hundezecke, Zwingerzecke]
search_terms:
  en: [dog, walls, kennel, holiday, rescue dog]
  de: [Hund, Wand, Zwinger, Urlaub, Auslandshund]
tagline: { en: Breeds indoors, de: Lebt auch im Haus }
summary:
  en: This tick breeds in homes. Treat dog and rooms together.
  de: Diese Zecke vermehrt sich im Haus. Hund und Räume brauchen Behandlung.
appearance:
  en: Narrow, evenly red-brown and about 3 mm long. Fed females are grey and up to 12 mm.
  de: Schmal, einfarbig rotbraun und etwa 3 mm lang. Vollgesogene Weibchen sind grau und bis 12 mm groß.
life_cycle:
  en: A female lays up to 4,000 eggs in cracks. In warm rooms the cycle takes 2–4 months.
  de: Ein Weibchen legt bis zu 4.000 Eier in Ritzen. In warmen Räumen dauert der Zyklus 2–4 Monate.
signs:
  en: Ticks of several sizes on walls, on curtains and between the dog's toes.
  de: Zecken verschiedener Größe an Wänden, Vorhängen und zwischen den Zehen des Hundes.
control:
  en: Remove attached ticks, then involve both a vet and a pest controller. Foggers miss the cracks.
  de: Entfernen Sie festsitzende Zecken und schalten Sie Tierarzt und Schädlingsbekämpfer ein. Vernebler erreichen die Ritzen nicht.
risk_to_people:
  en: It sometimes bites people and can carry spotted fever. See a doctor the same day for fever or a rash.
  de: Sie sticht gelegentlich Menschen und kann Rickettsien übertragen. Gehen Sie bei Fieber oder Ausschlag am selben Tag zum Arzt.
risk_to_pets:
  en: It passes ehrlichiosis and babesiosis to dogs. Never use a dog's permethrin product on or near a cat.
  de: Sie überträgt Ehrlichiose und Babesiose auf Hunde. Permethrin für Hunde nie bei Katzen oder in ihrer Nähe anwenden.
cause:
  en: A dog brought it from a warm region or a kennel.
  de: Ein Hund brachte sie aus dem Süden oder einer Tierpension mit.
duration:
  en: Allow 3–6 months, as unfed ticks survive a long time.
  de: Rechnen Sie mit 3–6 Monaten, denn die Zecken können lange hungern.
professional_help:
  en: Call a certified pest controller as soon as you see them on walls or floors.
  de: Rufen Sie einen geprüften Schädlingsbekämpfer, sobald Sie Tiere an Wand oder Boden sehen.
look_alikes:
  - pest_id: castor-bean-tick
    difference: { en: Dark back plate; does not breed indoors, de: Dunkler Schild; vermehrt sich nicht im Haus }
  - pest_id: meadow-tick
    difference: { en: Back marbled with white, de: Weiß marmorierter Rücken }
  - pest_id: bed-bug
    difference: { en: Six legs and antennae; never stays attached, de: Sechs Beine und Fühler; sitzt nie fest }
immediate_steps:
  - id: remove-attached-ticks
    title: { en: Remove attached ticks, de: Zecken entfernen }
    detail: { en: "Grip at the skin with tweezers, pull slowly and disinfect. Use no oil.", de: "Hautnah mit der Pinzette fassen, langsam ziehen und desinfizieren. Kein Öl verwenden." }
  - id: call-vet-and-controller
    title: { en: Call a vet and a pest controller, de: Tierarzt und Fachbetrieb anrufen }
    detail: { en: Keep a tick in a sealed jar and mention any travel., de: Heben Sie eine Zecke im Schraubglas auf und nennen Sie Reisen. }
  - id: wash-and-vacuum
    title: { en: Wash and vacuum, de: Waschen und saugen }
    detail: { en: "Wash dog bedding at 60 °C, vacuum cracks and bin the sealed bag outside.", de: "Hundedecken bei 60 °C waschen, Ritzen saugen und den Beutel verschlossen draußen entsorgen." }
prevention_steps:
  - id: protect-before-travel
    title: { en: Protect before travel, de: Vor Reisen schützen }
    detail: { en: Start the vet's tick product before you leave., de: Beginnen Sie vor der Abfahrt mit dem Zeckenschutz vom Tierarzt. }
  - id: check-dog-and-car
    title: { en: Check dog and car, de: Hund und Auto prüfen }
    detail: { en: Search the crate and blankets before they come indoors., de: "Suchen Sie Box und Decken ab, bevor sie ins Haus kommen." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 56, 90, 180]
  clear_after_days: 90
  escalate_after_days: 7
  instruction:
    en: Count ticks on the dog and around its bed.
    de: Zählen Sie die Zecken am Hund und um den Schlafplatz.
  next_step:
    en: Book a repeat treatment that includes the car and kennel.
    de: Vereinbaren Sie eine Nachbehandlung samt Auto und Zwinger.
