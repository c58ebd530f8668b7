id: nosferatu-spider
scientific_name: Zoropsis spinimana
taxa: [Zoropsis spinimana]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 10
max_size_mm: 19
name: { en: Nosferatu spider, de: Nosferatu-Spinne }
aliases:
  en: [false wolf spider, Mediterranean spiny false wolf spider]
  de: [Kräuseljagdspinne, Nosferatuspinne]
search_terms:
  en: [large spider, face marking, climbs glass, wall, no web]
  de: [große Spinne, Gesicht, klettert an Glas, Wand, ohne Netz]
tagline: { en: Hunts without a web, de: Jagt ohne Netz }
summary:
  en: Not dangerous, but it can bite. Move it with a glass.
  de: Nicht gefährlich, kann aber beißen. Setzen Sie sie mit einem Glas um.
appearance:
  en: Stout and yellow-brown, 10–19 mm long, with speckled legs spanning about 5 cm. The mark on the front body resembles a face.
  de: Kräftig und gelbbraun, 10–19 mm lang, mit gefleckten Beinen von etwa 5 cm Spannweite. Die Zeichnung des Vorderkörpers erinnert an ein Gesicht.
life_cycle:
  en: It matures in autumn and lives about a year. In spring the female guards a woolly egg sac.
  de: Sie ist im Herbst ausgewachsen und lebt etwa ein Jahr. Im Frühjahr bewacht das Weibchen einen wolligen Eikokon.
signs:
  en: A single spider sitting flat on a wall or window pane, with no web.
  de: Eine einzelne Spinne, die flach an Wand oder Scheibe sitzt, ohne Netz.
control:
  en: No treatment is needed. It hunts flies and other spiders at night.
  de: Eine Bekämpfung ist nicht nötig. Sie jagt nachts Fliegen und andere Spinnen.
risk_to_people:
  en: It may bite if squeezed, about like a mild wasp sting. Cool the spot, and see a doctor if swelling spreads.
  de: Bedrängt kann sie beißen, etwa wie ein leichter Wespenstich. Kühlen Sie die Stelle und gehen Sie bei wachsender Schwellung zum Arzt.
risk_to_pets:
  en: A bite on a curious nose may hurt briefly.
  de: Ein Biss in die neugierige Nase kann kurz wehtun.
cause:
  en: This Mediterranean species has spread north and shelters in buildings.
  de: Die Art aus dem Mittelmeerraum breitet sich nach Norden aus und sucht in Gebäuden Schutz.
duration:
  en: Usually a single visit, between autumn and spring.
  de: Meist ein einzelner Besuch zwischen Herbst und Frühjahr.
professional_help:
  en: Not needed, even if you find one now and then.
  de: Nicht nötig, auch wenn Sie ab und zu eine finden.
look_alikes:
  - pest_id: giant-house-spider
    difference: { en: "Longer, thinner legs and a funnel web", de: "Längere, dünnere Beine und ein Trichternetz" }
  - pest_id: false-widow
    difference: { en: "Glossy, round and in a tangled web", de: "Glänzend, rund, in wirrem Netz" }
  - pest_id: brown-recluse
    difference: { en: "Plain legs and abdomen; USA", de: "Beine und Hinterleib einfarbig; USA" }
immediate_steps:
  - id: carry-outside
    title: { en: Carry it outside, de: Nach draußen bringen }
    detail: { en: "Keep the card on the glass, as it can climb smooth sides.", de: "Lassen Sie die Karte auf dem Glas, denn sie klettert an glatten Wänden." }
prevention_steps:
  - id: fit-screens
    title: { en: Screen windows in autumn, de: Im Herbst Fliegengitter nutzen }
    detail: { en: "Check balcony plants before you bring them in.", de: "Prüfen Sie Balkonpflanzen, bevor Sie sie hereinholen." }
