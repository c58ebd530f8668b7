id: house-mouse
scientific_name: Mus musculus
taxa: [Mus musculus, Mus domesticus]
category: hygiene
verdict: act_today
legal_status: vertebrate
legal_notice_ids: [vertebrate]
hazards: [droppings]
min_size_mm: 70
max_size_mm: 100
name: { en: House mouse, de: Hausmaus }
aliases:
  en: [mouse, mice]
  de: [Maus, Mäuse]
search_terms:
  en: [droppings, scratching, gnawed packets, kitchen, musty smell]
  de: [Kot, Köttel, Rascheln, angenagt, Küche, Geruch]
tagline: { en: Gnaws and soils food, de: Nagt an Vorräten }
summary:
  en: Secure food today, and never sweep or vacuum the droppings.
  de: Sichern Sie heute Lebensmittel. Kot nie fegen oder saugen.
appearance:
  en: Grey-brown with an only slightly paler belly. The body is 7–10 cm long, and the thin tail about the same.
  de: Graubraun mit kaum hellerem Bauch. Der Körper ist 7–10 cm lang, der dünne Schwanz etwa ebenso.
life_cycle:
  en: Indoors it breeds all year. Litters of 4–8 arrive after 3 weeks and can breed at about 6 weeks old.
  de: Im Haus vermehrt sie sich ganzjährig. Nach 3 Wochen kommen 4–8 Junge, die mit etwa 6 Wochen geschlechtsreif sind.
signs:
  en: Scattered, pointed droppings of 3–7 mm, gnawed packets, a musty smell and rustling at night.
  de: Verstreuter, spitzer Kot von 3–7 mm, angenagte Packungen, muffiger Geruch und nächtliches Rascheln.
control:
  en: Remove food, close gaps and use snap traps in closed boxes. Use no glue boards or poison. A brown mouse with a white belly may be a wood mouse, which is protected in Germany and must not be trapped there.
  de: Entfernen Sie Futter, schließen Sie Lücken und nutzen Sie Schlagfallen in geschlossenen Boxen. Keine Klebefallen, kein Gift. Eine braune Maus mit weißem Bauch ist wohl eine Waldmaus. Sie ist in Deutschland geschützt und darf nicht gefangen werden.
risk_to_people:
  en: Droppings and urine can carry germs. If you get a fever in the weeks after cleaning up, see a doctor that day and mention the mice.
  de: Kot und Urin können Erreger enthalten. Bekommen Sie in den Wochen nach dem Reinigen Fieber, gehen Sie am selben Tag zum Arzt und erwähnen Sie die Mäuse.
risk_to_pets:
  en: Pets can catch worms from mice. Call a vet at once if yours eats bait or a poisoned mouse.
  de: Haustiere können sich mit Würmern anstecken. Rufen Sie sofort den Tierarzt, wenn Ihres Köder oder eine vergiftete Maus frisst.
cause:
  en: Food and warmth draw them in, and a gap of 6 mm is enough.
  de: Futter und Wärme locken sie an, und ein Spalt von 6 mm genügt.
duration:
  en: A few mice are usually gone in 2–3 weeks.
  de: Wenige Mäuse sind meist nach 2–3 Wochen weg.
professional_help:
  en: Get help if signs last 4 weeks, several flats are affected or you are unsure about setting traps humanely.
  de: Holen Sie Hilfe, wenn Spuren 4 Wochen anhalten, mehrere Wohnungen betroffen sind oder Sie sich tierschutzgerechte Fallen nicht zutrauen.
look_alikes:
  - pest_id: wood-mouse
    difference: { en: "White belly and large eyes; protected in Germany", de: "Weißer Bauch, große Augen; in Deutschland geschützt" }
  - pest_id: shrew
    difference: { en: "Long pointed snout; protected in Germany", de: "Lange spitze Schnauze; in Deutschland geschützt" }
  - pest_id: brown-rat
    difference: { en: "Far larger, with droppings of 15–20 mm", de: "Viel größer, Kot 15–20 mm lang" }
  - pest_id: bank-vole
    difference: { en: "Red-brown back and a short tail", de: "Rotbrauner Rücken, kurzer Schwanz" }
immediate_steps:
  - id: secure-food
    title: { en: Secure all food, de: Lebensmittel sichern }
    detail: { en: "Use glass or metal, and discard anything gnawed.", de: "Nehmen Sie Glas oder Metall und entsorgen Sie Angenagtes." }
  - id: wet-clean
    title: { en: Wipe up droppings wet, de: Kot feucht entfernen }
    detail: { en: "Air for 30 minutes. In gloves and an FFP3 mask, soak them with cleaner, bag them and wash your hands. Never sweep or vacuum.", de: "Lüften Sie 30 Minuten. Tragen Sie Handschuhe und FFP3-Maske, tränken Sie den Kot mit Reiniger und tüten Sie ihn ein. Waschen Sie danach die Hände. Nie fegen oder saugen." }
  - id: set-traps
    title: { en: Set boxed snap traps, de: Schlagfallen in Boxen stellen }
    detail: { en: "Only once you have ruled out wood mice and shrews, which are protected in Germany. Place the traps along indoor walls and check them daily.", de: "Erst wenn die in Deutschland geschützten Wald- und Spitzmäuse ausgeschlossen sind. Stellen Sie die Fallen innen an die Wände und prüfen Sie sie täglich." }
prevention_steps:
  - id: seal-gaps
    title: { en: Close gaps from 6 mm, de: Spalten ab 6 mm schließen }
    detail: { en: "Use steel wool and mortar at pipes, and brush strips under doors.", de: "Nehmen Sie Stahlwolle und Mörtel an Rohren und Bürstenleisten an Türen." }
  - id: remove-pet-food
    title: { en: Leave no food out, de: Kein Futter stehen lassen }
    detail: { en: "Clear pet bowls and crumbs every evening.", de: "Räumen Sie Näpfe und Krümel jeden Abend weg." }
follow_up:
  count_method: trap
  check_days: [2, 4, 7, 14, 21, 28]
  clear_after_days: 14
  escalate_after_days: 28
  instruction:
    en: Check the traps daily and add up the mice caught since your last count.
    de: Prüfen Sie die Fallen täglich und zählen Sie die Fänge seit dem letzten Mal zusammen.
  next_step:
    en: Move the traps to the freshest droppings and look for gaps behind the kitchen units.
    de: Stellen Sie die Fallen zum frischesten Kot und suchen Sie Lücken hinter der Küchenzeile.
