id: house-dust-mite
scientific_name: Dermatophagoides spp.
taxa: [Dermatophagoides, Dermatophagoides pteronyssinus, Dermatophagoides farinae, Euroglyphus maynei]
category: hygiene
verdict: nuisance
legal_status: general
min_size_mm: 0.2
max_size_mm: 0.5
name: { en: House dust mite, de: Hausstaubmilbe }
aliases:
  en: [dust mite]
  de: [Staubmilbe, Bettmilbe]
search_terms:
  en: [sneezing, allergy, mattress, blocked nose, asthma]
  de: [Niesen, Allergie, Matratze, verstopfte Nase, Asthma]
tagline: { en: Triggers allergies, de: Löst Allergien aus }
summary:
  en: Found in nearly every bed. It matters only if you are allergic.
  de: Sie lebt in fast jedem Bett. Wichtig ist das nur bei einer Allergie.
appearance:
  en: Translucent and 0.2–0.5 mm long, too small to spot by eye. Anything you can see crawling is another animal.
  de: Durchscheinend und 0,2–0,5 mm klein, mit bloßem Auge nicht zu entdecken. Was Sie krabbeln sehen, ist ein anderes Tier.
life_cycle:
  en: They mature in about a month and live for two or three more, multiplying most in humid summers.
  de: Sie sind nach etwa einem Monat ausgewachsen und leben zwei bis drei weitere. In feuchten Sommern vermehren sie sich am stärksten.
signs:
  en: Sneezing, a blocked nose or itchy eyes, worst in bed and on waking. They leave no bites.
  de: Niesen, verstopfte Nase oder juckende Augen, am stärksten im Bett und morgens. Bisse gibt es nicht.
control:
  en: Lower your exposure with covers, hot washes and dry air. Sprays cannot clear a home of them.
  de: Senken Sie die Belastung mit Schutzbezügen, heißer Wäsche und trockener Luft. Sprays machen keine Wohnung milbenfrei.
risk_to_people:
  en: Their droppings can trigger rhinitis, eczema and asthma. Severe breathlessness is an emergency.
  de: Ihr Kot kann Schnupfen, Ekzeme und Asthma auslösen. Starke Atemnot ist ein Notfall.
risk_to_pets:
  en: Dogs and cats can be allergic too. Take a pet that keeps itching to the vet.
  de: Auch Hunde und Katzen können allergisch sein. Lassen Sie anhaltenden Juckreiz tierärztlich abklären.
cause:
  en: Warmth, moisture and skin flakes in bedding. They are no sign of poor hygiene.
  de: Wärme, Feuchte und Hautschuppen im Bett. Sie sind kein Zeichen mangelnder Hygiene.
duration:
  en: Symptoms may ease over 1–3 months, but the routine has to continue.
  de: Beschwerden können binnen 1–3 Monaten nachlassen, die Maßnahmen bleiben aber nötig.
professional_help:
  en: See a doctor for an allergy test. A pest controller cannot help.
  de: Lassen Sie einen Allergietest machen. Ein Schädlingsbekämpfer kann nicht helfen.
look_alikes:
  - pest_id: flour-mite
    difference: { en: Visible as moving dust on food, de: Als wandernder Staub auf Vorräten sichtbar }
  - pest_id: scabies-mite
    difference: { en: Intense night itch on fingers and wrists, de: Starker nächtlicher Juckreiz an Fingern und Handgelenken }
immediate_steps:
  - id: wash-bedding-hot
    title: { en: Wash bedding hot, de: Bettwäsche heiß waschen }
    detail: { en: "Use 60 °C weekly. Freeze delicate soft toys for two days, then wash them.", de: "Wöchentlich bei 60 °C. Frieren Sie empfindliche Kuscheltiere zwei Tage ein und waschen Sie sie dann." }
  - id: get-allergy-test
    title: { en: Get an allergy test, de: Allergie testen lassen }
    detail: { en: "Other causes give the same symptoms, so test before you buy anything.", de: "Andere Ursachen machen dieselben Beschwerden. Testen Sie, bevor Sie etwas kaufen." }
prevention_steps:
  - id: encase-mattress
    title: { en: Encase the mattress, de: Matratze umhüllen }
    detail: { en: "With a confirmed allergy, use mite-proof covers on mattress, duvet and pillow.", de: "Nutzen Sie bei bestätigter Allergie milbendichte Bezüge für Matratze, Decke und Kissen." }
  - id: keep-humidity-below-50
    title: { en: Keep humidity below 50%, de: Luftfeuchte unter 50 % halten }
    detail: { en: "Keep the bedroom cool and air it with the duvet turned back.", de: "Halten Sie das Schlafzimmer kühl und lüften Sie bei aufgeschlagener Decke." }
