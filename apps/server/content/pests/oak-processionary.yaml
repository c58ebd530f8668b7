id: oak-processionary
scientific_name: Thaumetopoea processionea
taxa: [Thaumetopoea processionea]
category: garden
verdict: act_today
legal_status: general
hazards: [irritant-hairs]
min_size_mm: 5
max_size_mm: 40
name: { en: Oak processionary, de: Eichenprozessionsspinner }
aliases:
  en: [oak processionary moth, OPM caterpillar]
  de: [EPS, Prozessionsraupe]
search_terms:
  en: [oak, hairy caterpillars, rash, nest, procession]
  de: [Eiche, Brennhaare, Ausschlag, Gespinst, Raupen]
tagline: { en: Keep well away, de: Abstand halten }
summary:
  en: Its hairs irritate skin, eyes and lungs. Stay away from the tree.
  de: Die Haare reizen Haut, Augen und Atemwege. Bleiben Sie dem Baum fern.
appearance:
  en: A grey caterpillar up to 40 mm long with a dark back and long white hairs. It travels nose to tail, almost only on oaks.
  de: Graue Raupe bis 40 mm mit dunklem Rücken und langen weißen Haaren. Sie wandert in Reihen, fast nur an Eichen.
life_cycle:
  en: They hatch in April, grow irritant hairs from May and pupate in the nest around July. The moths do no harm.
  de: Sie schlüpfen im April, tragen ab Mai Brennhaare und verpuppen sich um den Juli im Nest. Die Falter sind harmlos.
signs:
  en: Dense white to brown silk nests on the trunk or under limbs, and stripped oak leaves.
  de: Dichte weiße bis braune Gespinste am Stamm oder unter Ästen und kahl gefressene Eichenzweige.
control:
  en: Leave the nest to a specialist. Never touch, sweep, hose, burn or vacuum one, as that spreads the hairs.
  de: Nur ein Fachbetrieb sollte Nester entfernen. Nie anfassen, abkehren, abspritzen, abbrennen oder absaugen, denn das verteilt die Haare.
risk_to_people:
  en: Wind-borne hairs cause a rash and coughing. See a doctor for any reaction, and at once for hairs in an eye. Call 112 for breathlessness.
  de: Verwehte Haare lösen Ausschlag und Husten aus. Gehen Sie bei Beschwerden zum Arzt, bei Brennhaaren im Auge sofort. Rufen Sie bei Atemnot die 112.
risk_to_pets:
  en: A dog that drools or has a swollen tongue after contact needs a vet at once.
  de: Speichelt ein Hund nach dem Kontakt oder schwillt die Zunge, muss er sofort zum Tierarzt.
cause:
  en: Warm, dry springs and sunny oaks that stand alone or at a wood's edge.
  de: Warme, trockene Frühjahre und sonnige Eichen, einzeln oder am Waldrand.
duration:
  en: The risk peaks from May to July. Old nests stay hazardous for years.
  de: Von Mai bis Juli ist die Gefahr am größten. Alte Nester bleiben jahrelang gefährlich.
professional_help:
  en: Always, for a nest near homes or paths, even an old or fallen one.
  de: Immer bei Nestern nahe Häusern oder Wegen, auch bei alten oder herabgefallenen.
look_alikes:
  - pest_id: ermine-moth-caterpillar
    difference: { en: "Hairless, veils whole shrubs, not on oak", de: "Haarlos, verhüllt ganze Sträucher, nicht an Eichen" }
  - pest_id: box-tree-moth
    difference: { en: "Green and black, only on box", de: "Grün-schwarz, nur an Buchsbaum" }
immediate_steps:
  - id: keep-everyone-away
    title: { en: Keep everyone away, de: Alle fernhalten }
    detail: { en: "Keep children and dogs out of the area, shut nearby windows and do not mow.", de: "Halten Sie Kinder und Hunde fern, schließen Sie nahe Fenster und mähen Sie dort nicht." }
  - id: wash-after-contact
    title: { en: Wash after contact, de: Nach Kontakt waschen }
    detail: { en: "Change your clothes, lift the hairs off your skin with tape, shower, wash your hair and rinse your eyes. Wash clothes at 60 °C.", de: "Ziehen Sie sich um, nehmen Sie die Brennhaare mit Klebeband von der Haut ab, duschen Sie, waschen Sie die Haare und spülen Sie die Augen. Kleidung bei 60 °C waschen." }
  - id: have-nest-removed
    title: { en: Have the nest removed, de: Nest entfernen lassen }
    detail: { en: "Tell the council on public land. On private land, the owner hires a specialist.", de: "Melden Sie es auf öffentlichem Grund der Gemeinde. Auf Privatgrund beauftragt der Eigentümer einen Fachbetrieb." }
prevention_steps:
  - id: check-oaks-in-may
    title: { en: Check oaks in May, de: Eichen im Mai prüfen }
    detail: { en: "Use binoculars, well away from the crown.", de: "Nutzen Sie ein Fernglas, mit Abstand zur Krone." }
  - id: avoid-ground-below
    title: { en: Avoid the ground below, de: Boden darunter meiden }
    detail: { en: "Hairs linger in the grass, so move seats, toys and washing lines.", de: "Im Gras bleiben Haare liegen. Verlegen Sie Sitzplatz, Spielzeug und Wäscheleine." }
follow_up:
  count_method: sighting
  check_days: [3, 7, 14, 28]
  clear_after_days: 21
  escalate_after_days: 3
  instruction:
    en: Count the nests that you can see from far away or through a closed window.
    de: Zählen Sie die Nester, die Sie von Weitem oder durchs geschlossene Fenster sehen.
  next_step:
    en: Contact the council or specialist again, and keep the area closed off.
    de: Haken Sie bei Gemeinde oder Fachbetrieb nach und halten Sie den Bereich gesperrt.
