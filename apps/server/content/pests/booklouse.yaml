id: booklouse
scientific_name: Liposcelis spp.
taxa: [Psocodea, Psocoptera, Liposcelis, Lepinotus, Trogium, Dorypteryx]
category: hygiene
verdict: nuisance
legal_status: general
min_size_mm: 1
max_size_mm: 2
name: { en: Booklouse, de: Staublaus }
aliases:
  en: [booklice, psocid, barklouse, paper louse]
  de: [Bücherlaus, Staubläuse, Papierlaus]
search_terms:
  en: [tiny, pale, new build, damp wall, flour, mould]
  de: [winzig, hell, Neubau, feuchte Wand, Mehl, Schimmel]
tagline: { en: Grazes on mould, de: Lebt von Schimmel }
summary:
  en: Not a true louse. It disappears when the air is dry.
  de: Keine echte Laus. Bei trockener Luft verschwindet sie.
appearance:
  en: A soft, pale speck of 1–2 mm with a large head and long, fine antennae. It runs in short bursts and is usually wingless.
  de: Ein weiches, blasses Tierchen von 1–2 mm mit großem Kopf und langen, feinen Fühlern. Es läuft ruckartig und ist meist flügellos.
life_cycle:
  en: Females breed without males. In warm, humid air a generation takes about a month.
  de: Die Weibchen vermehren sich ohne Männchen. In warmer, feuchter Luft dauert eine Generation etwa einen Monat.
signs:
  en: Moving dots on fresh plaster, wallpaper and books, or in the folds of flour bags.
  de: Wandernde Punkte auf frischem Putz, Tapeten und Büchern oder im Falz von Mehltüten.
control:
  en: They dry out at a humidity of 50% or less. Heat and air the room. An insecticide would leave the cause in place.
  de: Bei höchstens 50 % Luftfeuchte trocknen sie aus. Heizen und lüften Sie. Ein Insektizid ändert nichts an der Ursache.
risk_to_people:
  en: They do not bite or live on people. The damp behind them matters more.
  de: Sie beißen nicht und leben nicht am Menschen. Wichtiger ist die Feuchte dahinter.
risk_to_pets:
  en: None. They cannot live in fur.
  de: Keine. Im Fell können sie nicht leben.
cause:
  en: A film of mould, too thin to see, on damp surfaces. New buildings often have it for a year or two.
  de: Ein unsichtbar dünner Schimmelbelag auf feuchten Flächen. In Neubauten ist das ein bis zwei Jahre lang häufig.
duration:
  en: They die out within 1–3 weeks once the air and surfaces are dry.
  de: Sind Luft und Flächen trocken, sterben sie in 1–3 Wochen aus.
professional_help:
  en: Have the walls checked for moisture if you see mould or they last 8 weeks.
  de: Lassen Sie die Wandfeuchte messen, wenn Sie Schimmel sehen oder die Tiere 8 Wochen bleiben.
look_alikes:
  - pest_id: bed-bug
    difference: { en: "Young ones are rounder, near black dots", de: "Jungtiere runder, daneben schwarze Punkte" }
  - pest_id: springtail
    difference: { en: "Jumps high when disturbed", de: "Springt bei Störung hoch" }
  - pest_id: flour-mite
    difference: { en: "Smaller still, like moving dust", de: "Noch kleiner, wie wandernder Staub" }
immediate_steps:
  - id: dry-room
    title: { en: Dry the room, de: Raum trocknen }
    detail: { en: "Heat and air it until the hygrometer shows 50% or less.", de: "Heizen und lüften Sie, bis das Hygrometer höchstens 50 % zeigt." }
  - id: vacuum-surfaces
    title: { en: Vacuum walls and shelves, de: Wände und Regale absaugen }
    detail: { en: "Wet wiping only adds moisture.", de: "Nasses Wischen bringt nur neue Feuchte." }
  - id: check-food
    title: { en: Check flour and cereals, de: Mehl und Flocken prüfen }
    detail: { en: "Discard infested packets and move the rest into jars.", de: "Entsorgen Sie befallene Packungen und füllen Sie den Rest in Gläser." }
prevention_steps:
  - id: move-furniture
    title: { en: Leave a gap behind furniture, de: Möbel abrücken }
    detail: { en: "Allow 10 cm at outside walls so that air can circulate.", de: "Lassen Sie an Außenwänden 10 cm Platz, damit die Luft zirkuliert." }
  - id: store-paper
    title: { en: Keep paper somewhere dry, de: Papier trocken lagern }
    detail: { en: "Take books and boxes out of the cellar.", de: "Holen Sie Bücher und Kartons aus dem Keller." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 21, 42, 56]
  clear_after_days: 21
  escalate_after_days: 56
  instruction:
    en: Shine a torch on the same wall or shelf and count the booklice.
    de: Leuchten Sie dieselbe Wand oder dasselbe Regal ab und zählen Sie die Staubläuse.
  next_step:
    en: Run a dehumidifier and look for a leak or a cold, damp corner.
    de: Stellen Sie einen Luftentfeuchter auf und suchen Sie ein Leck oder eine kalte, feuchte Ecke.
