id: black-rat
scientific_name: Rattus rattus
taxa: [Rattus rattus]
category: hygiene
verdict: act_today
legal_status: vertebrate
legal_notice_ids: [vertebrate, report-rats]
hazards: [droppings]
min_size_mm: 160
max_size_mm: 230
name: { en: Black rat, de: Hausratte }
aliases:
  en: [roof rat, ship rat, fruit rat]
  de: [Dachratte, Schiffsratte]
search_terms:
  en: [loft, attic, climbs, droppings, gnawed cables]
  de: [Dachboden, klettert, Kot, Kabel, Speicher]
tagline: { en: Climbs into roofs, de: Klettert ins Dach }
summary:
  en: A health risk. Report it and call a professional.
  de: Ein Gesundheitsrisiko. Melden Sie den Fund und holen Sie Fachleute.
appearance:
  en: A slim, black or grey-brown rat of 160–230 mm with large ears and a bare tail longer than its body.
  de: Eine schlanke, schwarze oder graubraune Ratte von 160–230 mm mit großen Ohren. Der nackte Schwanz ist länger als der Körper.
life_cycle:
  en: It nests high up and has 3–5 litters a year. It is rare in Germany and common in warm regions.
  de: Sie nistet hoch oben und wirft 3–5-mal im Jahr. In Deutschland ist sie selten, in warmen Regionen häufig.
signs:
  en: Scattered, pointed droppings of about 12 mm, greasy marks on beams and scurrying overhead all year.
  de: Verstreuter, spitzer Kot von etwa 12 mm, Schmierspuren an Balken und ganzjährig Getrappel über der Decke.
control:
  en: Remove food and have a professional trap and proof. Use no poison or glue, and rule out protected dormice first.
  de: Entziehen Sie Futter und überlassen Sie Fang und Abdichtung Fachleuten. Kein Gift, kein Leim. Schließen Sie zuerst geschützte Bilche aus.
risk_to_people:
  en: It spreads salmonella and leptospirosis and gnaws wiring. A bite needs a doctor the same day.
  de: Sie verbreitet Salmonellen und Leptospiren und benagt Kabel. Nach einem Biss am selben Tag zum Arzt.
risk_to_pets:
  en: It can bite pets and pass on infections and fleas.
  de: Sie kann Haustiere beißen sowie Erreger und Flöhe übertragen.
cause:
  en: Fruit, grain or feed nearby, and branches or cables leading to the roof.
  de: Obst, Getreide oder Futter in der Nähe und Äste oder Kabel zum Dach.
duration:
  en: Professional control takes about 3–6 weeks.
  de: Die fachgerechte Bekämpfung dauert etwa 3–6 Wochen.
professional_help:
  en: Call a certified pest controller now.
  de: Rufen Sie jetzt einen geprüften Schädlingsbekämpfer.
look_alikes:
  - pest_id: brown-rat
    difference: { en: "Heavier, small ears, shorter tail", de: "Massiger, kleine Ohren, kürzerer Schwanz" }
  - pest_id: edible-dormouse
    difference: { en: "Protected in Germany; bushy tail, silent in winter", de: "In Deutschland geschützt; buschiger Schwanz, im Winter still" }
immediate_steps:
  - id: report-it-today
    title: { en: Report it today, de: Heute melden }
    detail: { en: Tell your landlord and the local authority., de: Informieren Sie Vermieter und Ordnungs- oder Gesundheitsamt. }
  - id: remove-all-food
    title: { en: Remove all food, de: Futter entziehen }
    detail: { en: Discard gnawed food and store the rest in metal or glass., de: Werfen Sie Angenagtes weg und lagern Sie den Rest in Metall oder Glas. }
  - id: clean-up-wet
    title: { en: Clean up wet, de: Feucht reinigen }
    detail: { en: "Air for 30 minutes. In gloves and an FFP3 mask, soak the droppings with cleaner and bag them. Never vacuum or sweep.", de: "Lüften Sie 30 Minuten. Tragen Sie Handschuhe und FFP3-Maske, tränken Sie den Kot mit Reiniger und tüten Sie ihn ein. Nie saugen oder fegen." }
prevention_steps:
  - id: cut-back-branches
    title: { en: Cut back branches, de: Äste zurückschneiden }
    detail: { en: Leave over a metre to the roof and pick up fallen fruit., de: Lassen Sie gut einen Meter bis zum Dach und lesen Sie Fallobst auf. }
  - id: proof-roof
    title: { en: Proof the roof, de: Dach sichern }
    detail: { en: "Have gaps from 12 mm meshed once no rats, bats or birds use them.", de: "Lassen Sie Spalten ab 12 mm vergittern, wenn weder Ratten noch Fledermäuse oder Vögel sie nutzen." }
follow_up:
  count_method: sighting
  check_days: [3, 7, 14, 28, 42]
  clear_after_days: 21
  escalate_after_days: 3
  instruction:
    en: Count fresh droppings on a cleaned patch without touching them.
    de: Zählen Sie frischen Kot auf einer gereinigten Fläche, ohne ihn zu berühren.
  next_step:
    en: Ask the pest controller to check adjoining roofs.
    de: Bitten Sie den Fachbetrieb, angrenzende Dächer zu prüfen.
