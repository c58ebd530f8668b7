id: common-wasp
scientific_name: Vespula vulgaris, V. germanica
taxa: [Vespula vulgaris, Vespula germanica, Vespula]
category: garden
verdict: nuisance
legal_status: general
legal_notice_ids: [wasp-nest]
hazards: [sting]
min_size_mm: 11
max_size_mm: 20
name: { en: Common wasp, de: Gemeine Wespe }
aliases:
  en: [German wasp, yellowjacket, yellow jacket, jasper]
  de: [Deutsche Wespe, Wespe, Erdwespe]
search_terms:
  en: [nest, shutter box, ground, cake, sting, yellow and black]
  de: [Nest, Rollladenkasten, Erdloch, Kuchen, Stich, schwarz-gelb]
tagline: { en: Defends its nest, de: Verteidigt ihr Nest }
summary:
  en: Keep clear of the nest. The colony dies out in autumn.
  de: Halten Sie Abstand zum Nest. Das Volk stirbt im Herbst ab.
appearance:
  en: Bright yellow and black, 11–20 mm long, almost hairless and narrow at the waist. It comes to meat and sweet drinks.
  de: Leuchtend schwarz-gelb, 11–20 mm lang, fast unbehaart und mit enger Taille. Sie kommt an Fleisch und süße Getränke.
life_cycle:
  en: A queen starts a paper nest in spring. It peaks at several thousand workers in late summer and is never reused.
  de: Eine Königin gründet im Frühjahr ein Papiernest. Im Spätsommer leben darin mehrere Tausend Tiere. Es wird nie wieder bezogen.
signs:
  en: Steady traffic at a hole in the ground, roof or shutter box, sometimes with rustling in the wall.
  de: Reger Flugverkehr an einem Loch in Boden, Dach oder Rollladenkasten, manchmal Knistern in der Wand.
control:
  en: Distance and screens usually get you through the season. Never block, flood, burn, foam or vacuum a nest. Skip bottle traps, which also kill protected hornets.
  de: Mit Abstand und Fliegengittern kommen Sie meist durch die Saison. Ein Nest nie verschließen, fluten, anzünden, ausschäumen oder absaugen. Flaschenfallen töten auch geschützte Hornissen.
risk_to_people:
  en: Stings hurt and can cause a severe allergic reaction. Call 112 (911 in North America) for breathlessness, faintness, a swollen face or a sting in the mouth.
  de: Stiche schmerzen und können schwere allergische Reaktionen auslösen. Rufen Sie die 112 bei Atemnot, Schwindel, geschwollenem Gesicht oder einem Stich im Mund.
risk_to_pets:
  en: A sting in the mouth, or many stings, needs a vet at once.
  de: Bei einem Stich im Maul oder vielen Stichen muss Ihr Tier sofort zum Tierarzt.
cause:
  en: Queens look for dark cavities. In late summer workers turn to sugar.
  de: Königinnen suchen dunkle Hohlräume. Im Spätsommer brauchen die Arbeiterinnen Zucker.
duration:
  en: The nest is usually empty by November.
  de: Das Nest ist meist im November leer.
professional_help:
  en: Ask a wasp adviser or pest controller if someone is allergic or small children are close to the nest. Agree the price first.
  de: Fragen Sie einen Wespenberater oder Schädlingsbekämpfer, wenn Allergiker oder Kleinkinder nah am Nest leben. Vereinbaren Sie vorher den Preis.
look_alikes:
  - pest_id: european-hornet
    difference: { en: "Much larger, with red-brown markings", de: "Viel größer, mit rotbrauner Zeichnung" }
  - pest_id: honey-bee
    difference: { en: "Brown and furry, without bright yellow", de: "Braun und pelzig, ohne grelles Gelb" }
  - pest_id: paper-wasp
    difference: { en: "Orange antennae, legs dangle in flight", de: "Orange Fühler, Beine hängen im Flug" }
  - pest_id: hoverfly
    difference: { en: "Hangs still in the air, with huge eyes", de: "Steht in der Luft, riesige Augen" }
immediate_steps:
  - id: keep-distance
    title: { en: Stay 5 m from the nest, de: "5 m Abstand halten" }
    detail: { en: "Do not mow near it or move a shutter that holds it.", de: "Mähen Sie dort nicht und bewegen Sie einen besetzten Rollladen nicht." }
  - id: cover-food
    title: { en: Cover food and drinks, de: Essen und Getränke abdecken }
    detail: { en: "Use a straw, and do not swat or blow at wasps.", de: "Trinken Sie mit Strohhalm. Schlagen Sie nicht nach Wespen und pusten Sie sie nicht an." }
  - id: fit-screens
    title: { en: Screen the windows, de: Fliegengitter anbringen }
    detail: { en: "Fit them from inside and leave the flight path open.", de: "Montieren Sie die Gitter von innen und lassen Sie die Flugbahn frei." }
prevention_steps:
  - id: seal-in-winter
    title: { en: Close gaps in winter, de: Spalten im Winter schließen }
    detail: { en: "Wait until the nest has been empty for weeks.", de: "Warten Sie, bis das Nest seit Wochen leer ist." }
  - id: clear-windfalls
    title: { en: Clear fallen fruit, de: Fallobst aufsammeln }
    detail: { en: "Wear gloves and keep bin lids shut.", de: "Tragen Sie Handschuhe und halten Sie Mülltonnen geschlossen." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 42]
  clear_after_days: 21
  escalate_after_days: 42
  instruction:
    en: Count the wasps you found indoors today. Stay away from the nest.
    de: Zählen Sie die Wespen, die heute in der Wohnung waren. Bleiben Sie dem Nest fern.
  next_step:
    en: Wasps indoors with the windows shut suggest a gap to the nest. Ask a wasp adviser.
    de: Wespen trotz geschlossener Fenster deuten auf einen Spalt zum Nest. Fragen Sie einen Wespenberater.
