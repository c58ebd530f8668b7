id: black-widow
scientific_name: Latrodectus mactans, L. hesperus
taxa: [Latrodectus, Latrodectus mactans, Latrodectus hesperus, Latrodectus variolus]
category: hygiene
verdict: act_today
legal_status: general
hazards: [venomous-bite]
min_size_mm: 8
max_size_mm: 13
name: { en: Black widow, de: Schwarze Witwe }
aliases:
  en: [widow spider, western black widow, southern black widow]
  de: [Echte Witwe, Südliche Schwarze Witwe]
search_terms:
  en: [red hourglass, garage, woodpile, bite]
  de: [rote Sanduhr, Garage, Holzstapel, Biss]
tagline: { en: "Venomous, keep clear", de: "Giftige Spinne" }
summary:
  en: Do not touch it. A bite needs medical help at once.
  de: Nicht anfassen. Ein Biss braucht sofort ärztliche Hilfe.
appearance:
  en: The female is a glossy black globe of 8–13 mm with a red hourglass underneath. Males and young are smaller and streaked.
  de: Das Weibchen ist kugelig, glänzend schwarz, 8–13 mm, mit roter Sanduhr am Bauch. Männchen und Junge sind kleiner und gestreift.
life_cycle:
  en: Females guard papery sacs of about 200 eggs, which hatch in 2–4 weeks.
  de: Die Weibchen bewachen papierartige Kokons mit etwa 200 Eiern, aus denen nach 2–4 Wochen die Jungen schlüpfen.
signs:
  en: A tough, tangled web near the ground, with the spider hanging upside down at night.
  de: Ein zähes, wirres Netz in Bodennähe, in dem die Spinne nachts bauchoben hängt.
control:
  en: Remove spider, web and egg sacs without contact, and clear the clutter. Broad spraying does little.
  de: Entfernen Sie Spinne, Netz und Kokons ohne Berührung und räumen Sie auf. Flächiges Sprühen bringt wenig.
risk_to_people:
  en: A bite causes severe pain and cramps. Call 112 (911 in North America) for cramps, chest pain or breathlessness, or if a child or pregnant person is bitten.
  de: Ein Biss verursacht starke Schmerzen und Krämpfe. Wählen Sie bei Krämpfen, Brustschmerz, Atemnot sowie bei Kindern und Schwangeren die 112 (in Nordamerika 911).
risk_to_pets:
  en: A bite can kill a cat or small dog. Go to a vet at once.
  de: Ein Biss kann Katzen und kleine Hunde töten. Fahren Sie sofort zum Tierarzt.
cause:
  en: Dark, dry shelter in North America. In central Europe it only arrives with freight.
  de: Dunkle, trockene Verstecke in Nordamerika. Nach Mitteleuropa gelangt sie nur mit Fracht.
duration:
  en: Check for six weeks in case an egg sac was missed.
  de: Kontrollieren Sie sechs Wochen lang, falls ein Kokon übersehen wurde.
professional_help:
  en: Call a pest controller for several spiders, a play area or a find in imported goods.
  de: Rufen Sie bei mehreren Tieren, in Spielbereichen oder bei Funden in Importware einen Schädlingsbekämpfer.
look_alikes:
  - pest_id: false-widow
    difference: { en: "Brown with cream marks, no red hourglass", de: "Braun mit heller Zeichnung, keine rote Sanduhr" }
immediate_steps:
  - id: if-bitten-get-help
    title: { en: "If bitten, get help", de: Bei Biss Hilfe holen }
    detail: { en: Wash and cool the bite and call a poison centre or doctor now. Do not cut or bind it., de: Waschen und kühlen Sie den Biss und rufen Sie sofort Giftnotruf oder Arzt an. Nicht schneiden oder abbinden. }
  - id: keep-others-away
    title: { en: Keep others away, de: Andere fernhalten }
    detail: { en: Shut children and pets out of the area., de: Halten Sie Kinder und Haustiere vom Fundort fern. }
  - id: remove-it-at-distance
    title: { en: Remove it at a distance, de: Mit Abstand entfernen }
    detail: { en: "Wear thick gloves, use a long vacuum tube and bin the sealed bag outside. Never vacuum near mouse droppings.", de: "Tragen Sie dicke Handschuhe, nutzen Sie ein langes Saugrohr und entsorgen Sie den Beutel verschlossen draußen. Saugen Sie nie, wo Mäusekot liegt." }
prevention_steps:
  - id: wear-gloves
    title: { en: Wear gloves, de: Handschuhe tragen }
    detail: { en: "Look before reaching under logs, pots or garden chairs.", de: "Schauen Sie, bevor Sie unter Holz, Töpfe oder Gartenstühle greifen." }
  - id: clear-floor
    title: { en: Clear the floor, de: Boden freiräumen }
    detail: { en: Store boots and toys up high in closed boxes., de: Lagern Sie Stiefel und Spielzeug erhöht in geschlossenen Boxen. }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 42]
  clear_after_days: 42
  escalate_after_days: 28
  instruction:
    en: Count occupied webs by torchlight, from a distance.
    de: Zählen Sie bewohnte Netze mit der Taschenlampe aus der Entfernung.
  next_step:
    en: Have a professional search the crawl space and outbuildings.
    de: Lassen Sie Kriechkeller und Nebengebäude fachgerecht absuchen.
