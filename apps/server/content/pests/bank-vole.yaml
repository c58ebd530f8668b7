id: bank-vole
scientific_name: Clethrionomys glareolus
taxa: [Clethrionomys glareolus, Myodes glareolus]
category: hygiene
verdict: act_soon
legal_status: vertebrate
legal_notice_ids: [vertebrate]
hazards: [droppings]
min_size_mm: 80
max_size_mm: 120
name: { en: Bank vole, de: Rötelmaus }
aliases:
  en: [red-backed vole]
  de: [Waldwühlmaus]
search_terms:
  en: [shed, woodpile, hantavirus, droppings, reddish]
  de: [Schuppen, Holzstapel, Hantavirus, Kot, rotbraun]
tagline: { en: Carries hantavirus, de: Trägt Hantaviren }
summary:
  en: Its droppings can carry hantavirus. Never sweep or vacuum them.
  de: Ihr Kot kann Hantaviren enthalten. Nie fegen oder saugen.
appearance:
  en: Chestnut-backed and 80–120 mm long, with a blunt face, small ears and a tail half its body length.
  de: Mit rotbraunem Rücken, 80–120 mm lang, stumpfer Schnauze, kleinen Ohren und halb körperlangem Schwanz.
life_cycle:
  en: It has up to four litters a year. Numbers soar after a heavy beechnut crop.
  de: Sie wirft bis zu viermal im Jahr. Nach Buchenmastjahren steigt die Zahl stark.
signs:
  en: Small droppings, moss nests and seed stores in sheds near woodland.
  de: Kleiner Kot, Moosnester und Samenvorräte in waldnahen Schuppen.
control:
  en: Clean wet, remove food and keep it out. Use no poison or glue. Protected wood mice share the same sheds.
  de: Reinigen Sie feucht, entziehen Sie Futter und sperren Sie sie aus. Kein Gift, kein Leim. Geschützte Waldmäuse nutzen dieselben Schuppen.
risk_to_people:
  en: A hantavirus infection usually starts 2–4 weeks after contact, with fever and head and body aches. See a doctor that day and mention the droppings.
  de: Eine Hantavirus-Infektion beginnt meist 2–4 Wochen nach dem Kontakt mit Fieber, Kopf- und Gliederschmerzen. Gehen Sie dann am selben Tag zum Arzt und erwähnen Sie den Kot.
risk_to_pets:
  en: Pets that eat voles can pick up tapeworms.
  de: Tiere, die Wühlmäuse fressen, können Bandwürmer bekommen.
cause:
  en: Bird seed and shelter close to woods or hedges.
  de: Vogelfutter und Unterschlupf nahe Wald oder Hecken.
duration:
  en: Allow 2–4 weeks. Droppings stay infectious for weeks.
  de: Rechnen Sie mit 2–4 Wochen. Der Kot bleibt wochenlang ansteckend.
professional_help:
  en: Call a pest controller for heavy soiling or voles in your living space.
  de: Rufen Sie bei starker Verschmutzung oder Tieren in Wohnräumen einen Schädlingsbekämpfer.
look_alikes:
  - pest_id: wood-mouse
    difference: { en: Protected in Germany; large ears and a long tail, de: In Deutschland geschützt; große Ohren und langer Schwanz }
  - pest_id: house-mouse
    difference: { en: "Grey-brown, pointed face, long tail", de: "Graubraun, spitze Schnauze, langer Schwanz" }
  - pest_id: water-vole
    difference: { en: Much larger; digs heaps in the garden, de: Viel größer; wirft Erdhaufen im Garten auf }
immediate_steps:
  - id: air-for-30-minutes
    title: { en: Air for 30 minutes, de: "30 Minuten lüften" }
    detail: { en: "Wait outside, then put on rubber gloves and an FFP3 mask.", de: Warten Sie draußen und legen Sie dann Gummihandschuhe und FFP3-Maske an. }
  - id: clean-up-wet
    title: { en: Clean up wet, de: Feucht reinigen }
    detail: { en: "Soak droppings with household cleaner, seal them in a bag, wipe down and wash your hands. Never sweep or vacuum.", de: "Kot mit Haushaltsreiniger tränken, im Beutel verschließen, nachwischen und Hände waschen. Nie fegen oder saugen." }
  - id: lock-away-seed
    title: { en: Lock away seed, de: Futter wegschließen }
    detail: { en: Put bird food and bulbs in metal bins., de: Lagern Sie Vogelfutter und Blumenzwiebeln in Metalltonnen. }
prevention_steps:
  - id: close-gaps
    title: { en: Close the gaps, de: Spalten schließen }
    detail: { en: "Once it is out, cover openings of 6 mm or more with metal mesh.", de: "Ist das Tier draußen, sichern Sie Öffnungen ab 6 mm mit Metallgitter." }
  - id: move-woodpile
    title: { en: Move the woodpile, de: Holzstapel versetzen }
    detail: { en: Keep it away from the house and dampen dusty logs first., de: Lagern Sie Holz fern vom Haus und feuchten Sie staubige Scheite vorher an. }
follow_up:
  count_method: sighting
  check_days: [3, 7, 14, 28]
  clear_after_days: 14
  escalate_after_days: 28
  instruction:
    en: Count fresh droppings without touching them.
    de: Zählen Sie frischen Kot, ohne ihn zu berühren.
  next_step:
    en: Have a professional confirm the species before any trap is set.
    de: Lassen Sie die Art fachlich bestätigen, bevor Fallen gestellt werden.
