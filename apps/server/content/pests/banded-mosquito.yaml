id: banded-mosquito
scientific_name: Culiseta annulata
taxa: [Culiseta annulata, Culiseta]
category: hygiene
verdict: nuisance
legal_status: general
min_size_mm: 7
max_size_mm: 10
name: { en: Banded mosquito, de: Ringelmücke }
aliases:
  en: [ringed mosquito, banded house mosquito]
  de: [Große Hausmücke, Ringelschnake]
search_terms:
  en: [striped legs, water butt, cellar, winter bites]
  de: [geringelte Beine, Regentonne, Keller, Winter]
tagline: { en: Not a tiger mosquito, de: Keine Tigermücke }
summary:
  en: A large native mosquito, often mistaken for the tiger mosquito.
  de: Eine große heimische Mücke, die oft für die Tigermücke gehalten wird.
appearance:
  en: Brownish, 7–10 mm, with cream-ringed legs and spotted wings. There is no white line on its back.
  de: Bräunlich, 7–10 mm, mit cremefarben geringelten Beinen und gefleckten Flügeln. Eine weiße Rückenlinie fehlt.
life_cycle:
  en: Larvae grow in standing water in 2–4 weeks. Females winter in cellars and sheds.
  de: Die Larven wachsen in 2–4 Wochen in stehendem Wasser. Weibchen überwintern in Kellern und Schuppen.
signs:
  en: Bites at dusk, even in mild winter spells.
  de: Stiche in der Dämmerung, selbst an milden Wintertagen.
control:
  en: Empty standing water and screen the windows. Sprays are not needed.
  de: Leeren Sie stehendes Wasser und bringen Sie Gitter an. Sprays sind nicht nötig.
risk_to_people:
  en: Bites can swell a lot. See a doctor for spreading redness or fever.
  de: Stiche können stark anschwellen. Gehen Sie bei wachsender Rötung oder Fieber zum Arzt.
risk_to_pets:
  en: Itchy bites. Mosquitoes can carry myxomatosis to rabbits.
  de: Juckende Stiche. Mücken können Myxomatose auf Kaninchen übertragen.
cause:
  en: Water butts, ditches and blocked gutters nearby.
  de: Regentonnen, Gräben und verstopfte Rinnen in der Nähe.
duration:
  en: Numbers drop 3–4 weeks after the water is gone.
  de: 3–4 Wochen nach dem Leeren des Wassers werden es weniger.
professional_help:
  en: If they swarm for weeks, have soakaways and cesspits checked.
  de: Lassen Sie bei wochenlangen Schwärmen Sickerschächte und Gruben prüfen.
look_alikes:
  - pest_id: tiger-mosquito
    difference: { en: "Small and jet black, one white line on the back", de: "Klein und tiefschwarz, eine weiße Rückenlinie" }
  - pest_id: house-mosquito
    difference: { en: "Smaller, with plain legs", de: "Kleiner, mit einfarbigen Beinen" }
immediate_steps:
  - id: cool-bite
    title: { en: Cool the bite, de: Stich kühlen }
    detail: { en: Hold a cold cloth on it for 10 minutes and do not scratch., de: Legen Sie 10 Minuten ein kaltes Tuch auf und kratzen Sie nicht. }
  - id: tip-out-water
    title: { en: Tip out water, de: Wasser ausleeren }
    detail: { en: Empty buckets and saucers every week., de: Leeren Sie Eimer und Untersetzer jede Woche. }
prevention_steps:
  - id: cover-water-butts
    title: { en: Cover water butts, de: Regentonnen abdecken }
    detail: { en: Use a tight lid or fine mesh., de: Nehmen Sie einen dichten Deckel oder ein feines Netz. }
  - id: screen-cellar-windows
    title: { en: Screen cellar windows, de: Kellerfenster schützen }
    detail: { en: Fit mesh before they seek shelter in autumn., de: "Bringen Sie Gaze an, bevor die Tiere im Herbst Schutz suchen." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28]
  clear_after_days: 21
  escalate_after_days: 56
  instruction:
    en: Count the mosquitoes indoors on one evening.
    de: Zählen Sie an einem Abend die Mücken im Haus.
  next_step:
    en: Look for hidden water in gutters and light wells.
    de: Suchen Sie in Rinnen und Lichtschächten nach Wasser.
