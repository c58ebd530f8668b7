id: crane-fly
scientific_name: Tipula spp.
taxa: [Tipula, Tipulidae, Nephrotoma]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 15
max_size_mm: 25
name: { en: Crane fly, de: Schnake }
aliases:
  en: [daddy longlegs, mosquito hawk, skeeter eater, leatherjacket]
  de: [Kohlschnake, Wiesenschnake, Schneider]
search_terms:
  en: [giant mosquito, long legs, lamp, lawn]
  de: [Riesenmücke, lange Beine, Lampe, Rasen]
tagline: { en: Cannot bite, de: Sticht nicht }
summary:
  en: It looks like a giant mosquito but cannot bite.
  de: Sie sieht aus wie eine Riesenmücke, kann aber nicht stechen.
appearance:
  en: A slender, grey-brown fly of 15–25 mm with two narrow wings and very long, fragile legs.
  de: Ein schlankes, graubraunes Insekt von 15–25 mm mit zwei schmalen Flügeln und sehr langen, zerbrechlichen Beinen.
life_cycle:
  en: The grey, legless larvae live in moist soil. Adults appear in spring or late summer.
  de: Die grauen, beinlosen Larven leben in feuchter Erde. Erwachsene fliegen im Frühjahr oder Spätsommer.
signs:
  en: Clumsy flight along walls and around lamps. Many larvae can thin a wet lawn.
  de: Taumelnder Flug an Wänden und Lampen. Viele Larven können nassen Rasen lichten.
control:
  en: No treatment is needed. It does not breed indoors.
  de: Eine Bekämpfung ist nicht nötig. Sie vermehrt sich nicht im Haus.
risk_to_people:
  en: None. The female's pointed tip lays eggs and is no sting.
  de: Keine. Die Spitze des Weibchens dient der Eiablage und ist kein Stachel.
risk_to_pets:
  en: None. It has no venom.
  de: Keine. Sie hat kein Gift.
cause:
  en: Evening light draws it in from lawns.
  de: Abendliches Licht lockt sie von Wiesen herein.
duration:
  en: Each lives a few days, and the flight season lasts a few weeks.
  de: Jede lebt wenige Tage, die Flugzeit dauert einige Wochen.
professional_help:
  en: None is needed. A garden centre can advise on larvae in the lawn.
  de: Nicht nötig. Zu Larven im Rasen berät eine Gärtnerei.
look_alikes:
  - pest_id: house-mosquito
    difference: { en: "Far smaller, with a piercing proboscis", de: "Viel kleiner, mit Stechrüssel" }
  - pest_id: cellar-spider
    difference: { en: "Eight legs, no wings, hangs in a web", de: "Acht Beine, keine Flügel, hängt im Netz" }
immediate_steps:
  - id: let-it-out
    title: { en: Let it out, de: Hinauslassen }
    detail: { en: "Use a large glass, as the legs break off easily.", de: "Nehmen Sie ein großes Glas, denn die Beine brechen leicht ab." }
prevention_steps:
  - id: air-with-light-off
    title: { en: Air with the light off, de: Ohne Licht lüften }
    detail: { en: This matters most on September evenings., de: Das hilft vor allem an Septemberabenden. }
