id: case-bearing-clothes-moth
scientific_name: Tinea pellionella
taxa: [Tinea pellionella]
category: textile
verdict: act_soon
legal_status: general
min_size_mm: 5
max_size_mm: 8
name: { en: Case-bearing clothes moth, de: Pelzmotte }
aliases:
  en: [casemaking clothes moth, carpet moth]
  de: [Köchermotte, Teppichmotte]
search_terms:
  en: [rice grain, case, carpet, bald patch, wool]
  de: [Reiskorn, Köcher, Teppich, kahle Stelle, Wolle]
tagline: { en: Carries a wool case, de: Larve im Köcher }
summary:
  en: Its larvae graze wool carpets and clothes. Act this week.
  de: Ihre Larven fressen Wollteppiche und Kleidung. Handeln Sie diese Woche.
appearance:
  en: A dull buff moth of 5–8 mm with up to three dark dots on each wing. The larva drags a case like a grain of rice.
  de: Matt graugelbe Motte von 5–8 mm mit bis zu drei dunklen Punkten je Flügel. Die Larve schleppt einen Köcher wie ein Reiskorn mit.
life_cycle:
  en: The larva feeds inside its case for several months, then often climbs a wall to pupate. There are one or two generations a year.
  de: Die Larve frisst mehrere Monate im Köcher und klettert zum Verpuppen oft die Wand hinauf. Pro Jahr gibt es ein bis zwei Generationen.
signs:
  en: Bald patches under furniture, with small cases in the colour of the carpet.
  de: Kahle Stellen unter Möbeln, daneben kleine Köcher in der Farbe des Teppichs.
control:
  en: Vacuum thoroughly and treat textiles with cold or heat. Traps only monitor, and the lure must suit this species.
  de: Saugen Sie gründlich und behandeln Sie Textilien mit Kälte oder Hitze. Fallen dienen nur der Kontrolle, der Lockstoff muss zur Art passen.
risk_to_people:
  en: None. Neither moth nor larva bites.
  de: Keine. Weder Falter noch Larve beißen.
risk_to_pets:
  en: None, but shed hair and feathers feed the larvae.
  de: Keine, doch ausgefallene Haare und Federn ernähren die Larven.
cause:
  en: Undisturbed wool, fur or feathers in slightly damp rooms. Old birds' nests are a common source.
  de: Ungestörte Wolle, Pelze oder Federn in leicht feuchten Räumen. Alte Vogelnester sind eine häufige Quelle.
duration:
  en: Allow 3–5 months, and check again next summer.
  de: Rechnen Sie mit 3–5 Monaten und prüfen Sie im nächsten Sommer erneut.
professional_help:
  en: After five months without success, or for valuable rugs and wool insulation.
  de: Nach fünf Monaten ohne Erfolg oder bei wertvollen Teppichen und Wolldämmung.
look_alikes:
  - pest_id: webbing-clothes-moth
    difference: { en: "Plain shiny gold, without dots", de: "Einfarbig goldglänzend, ohne Punkte" }
  - pest_id: clothes-moth-larva
    difference: { en: Its silk tubes are fixed to the fabric, de: Die Gespinströhren haften fest am Stoff }
  - pest_id: brown-house-moth
    difference: { en: "Larger, bronze with black flecks", de: "Größer, bronzebraun mit schwarzen Flecken" }
immediate_steps:
  - id: vacuum-under-furniture
    title: { en: Vacuum under furniture, de: Unter Möbeln saugen }
    detail: { en: "Do carpet edges and both sides of rugs, then empty the vacuum outdoors.", de: "Saugen Sie Teppichränder und beide Seiten und leeren Sie den Sauger draußen." }
  - id: freeze-or-wash-textiles
    title: { en: Freeze or wash textiles, de: Einfrieren oder waschen }
    detail: { en: "Bag wool for 14 days at −18 °C. Wash sturdy fabrics at 60 °C.", de: "Wolle im Beutel 14 Tage bei −18 °C. Waschen Sie robuste Stoffe bei 60 °C." }
  - id: pick-cases-off-walls
    title: { en: Pick cases off the walls, de: Köcher von Wänden sammeln }
    detail: { en: "Look along ceiling edges and inside wardrobes.", de: "Sehen Sie an Deckenkanten und in Schränken nach." }
prevention_steps:
  - id: move-furniture-monthly
    title: { en: Move furniture monthly, de: Möbel monatlich abrücken }
    detail: { en: "The larvae thrive only where carpet is left undisturbed.", de: "Die Larven gedeihen nur, wo der Teppich ungestört bleibt." }
  - id: store-wool-clean
    title: { en: Store wool clean, de: Wolle sauber einlagern }
    detail: { en: "Wash it first and keep it in sealed bags or boxes.", de: "Waschen Sie sie vorher und nutzen Sie dichte Beutel oder Boxen." }
follow_up:
  count_method: sighting
  check_days: [14, 28, 56, 84, 120, 150]
  clear_after_days: 56
  escalate_after_days: 150
  instruction:
    en: Count moths and new cases along the carpet edges, then remove them.
    de: Zählen Sie Motten und neue Köcher an den Teppichrändern und entfernen Sie sie.
  next_step:
    en: Lift the carpet edge and look for felt underlay, and check disused chimneys.
    de: Heben Sie den Teppichrand an, suchen Sie nach Filzunterlagen und prüfen Sie stillgelegte Kamine.
