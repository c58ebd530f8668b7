id: brown-rat
scientific_name: Rattus norvegicus
taxa: [Rattus norvegicus]
category: hygiene
verdict: act_today
legal_status: vertebrate
legal_notice_ids: [vertebrate, report-rats]
hazards: [droppings]
min_size_mm: 190
max_size_mm: 270
name: { en: Brown rat, de: Wanderratte }
aliases:
  en: [Norway rat, sewer rat, common rat]
  de: [Ratte, Kanalratte]
search_terms:
  en: [burrow, compost, bins, droppings, cellar, drain]
  de: [Bau, Kompost, Mülltonne, Kot, Keller, Kanal]
tagline: { en: A health risk, de: Gesundheitsrisiko }
summary:
  en: Report it and bring in a professional.
  de: Melden Sie den Fund und holen Sie Fachleute.
appearance:
  en: Stocky and grey-brown, 19–27 cm long, with a blunt nose and small ears. The bare tail is shorter than the body.
  de: Kräftig und graubraun, 19–27 cm lang, mit stumpfer Schnauze und kleinen Ohren. Der nackte Schwanz ist kürzer als der Körper.
life_cycle:
  en: Rats live in family groups and raise several litters of about 8 a year. The young breed at 3 months.
  de: Ratten leben in Familien und haben mehrere Würfe mit etwa 8 Jungen im Jahr. Diese sind mit 3 Monaten geschlechtsreif.
signs:
  en: Groups of blunt droppings 15–20 mm long, burrows 6–9 cm wide and greasy marks along walls.
  de: Stumpfer Kot von 15–20 mm in Gruppen, 6–9 cm breite Erdlöcher und fettige Spuren an Wänden.
control:
  en: Take away their food and leave the control to a professional. Do not use poison or glue boards yourself, and never corner a rat.
  de: Entziehen Sie das Futter und überlassen Sie die Bekämpfung Fachleuten. Verwenden Sie selbst weder Gift noch Klebefallen und treiben Sie keine Ratte in die Enge.
risk_to_people:
  en: Urine and droppings can carry leptospirosis and other infections. See a doctor the same day after a bite, or for fever after contact.
  de: Urin und Kot können Leptospirose und andere Infektionen übertragen. Gehen Sie nach einem Biss oder bei Fieber nach Kontakt am selben Tag zum Arzt.
risk_to_pets:
  en: Dogs can catch leptospirosis. Call a vet at once if a pet eats bait, even if it seems well.
  de: Hunde können an Leptospirose erkranken. Rufen Sie sofort den Tierarzt, wenn ein Tier Köder frisst, auch ohne Beschwerden.
cause:
  en: Bird food, hen feed, open rubbish or a broken drain.
  de: Vogel- und Hühnerfutter, offener Müll oder ein defektes Abwasserrohr.
duration:
  en: Professional control usually takes 3–6 weeks.
  de: Die fachgerechte Bekämpfung dauert meist 3–6 Wochen.
professional_help:
  en: Always. Have the drains inspected if rats are indoors.
  de: Immer. Lassen Sie bei Ratten im Haus auch die Abwasserrohre prüfen.
look_alikes:
  - pest_id: house-mouse
    difference: { en: "Tiny, with droppings of 3–7 mm", de: "Winzig, Kot 3–7 mm lang" }
  - pest_id: black-rat
    difference: { en: "Large ears, tail longer than the body", de: "Große Ohren, Schwanz länger als der Körper" }
  - pest_id: water-vole
    difference: { en: "Round face and a short, hairy tail", de: "Rundes Gesicht, kurzer behaarter Schwanz" }
  - pest_id: edible-dormouse
    difference: { en: "Bushy tail; protected in Germany", de: "Buschiger Schwanz; in Deutschland geschützt" }
immediate_steps:
  - id: report-rats
    title: { en: Report the rats, de: Ratten melden }
    detail: { en: "Tell your landlord and the local authority. If you own the home, book a pest controller.", de: "Informieren Sie Vermieter und Ordnungs- oder Gesundheitsamt. Als Eigentümer beauftragen Sie selbst einen Fachbetrieb." }
  - id: remove-food
    title: { en: Remove their food, de: Futterquellen entfernen }
    detail: { en: "Stop feeding birds, lock up pet food and shut the bins.", de: "Füttern Sie keine Vögel, schließen Sie Tierfutter weg und halten Sie Tonnen zu." }
  - id: wet-clean
    title: { en: Never sweep or vacuum, de: Nie fegen oder saugen }
    detail: { en: "Air for 30 minutes. In gloves and an FFP3 mask, soak droppings with cleaner, bag them and wash your hands.", de: "Lüften Sie 30 Minuten. Tragen Sie Handschuhe und FFP3-Maske, tränken Sie den Kot mit Reiniger und tüten Sie ihn ein. Waschen Sie danach die Hände." }
prevention_steps:
  - id: seal-gaps
    title: { en: Close gaps with metal, de: Lücken mit Metall schließen }
    detail: { en: "Rats pass through 20 mm. Cover vents and cellar windows with mesh.", de: "Ratten passen durch 20 mm. Vergittern Sie Lüftungen und Kellerfenster." }
  - id: protect-compost
    title: { en: Keep leftovers out of reach, de: Essensreste richtig entsorgen }
    detail: { en: "Put no cooked food on the compost or down the toilet.", de: "Gekochtes gehört weder auf den Kompost noch in die Toilette." }
follow_up:
  count_method: sighting
  check_days: [3, 7, 14, 28, 42]
  clear_after_days: 21
  escalate_after_days: 7
  instruction:
    en: Count the rats and the spots with fresh droppings, without touching anything.
    de: Zählen Sie Ratten und Stellen mit frischem Kot, ohne etwas zu berühren.
  next_step:
    en: Ask for a camera survey of the drains and for the neighbouring plots to be checked.
    de: Lassen Sie die Abwasserrohre mit einer Kamera und die Nachbargrundstücke prüfen.
