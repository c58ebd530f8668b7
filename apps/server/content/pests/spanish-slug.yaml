id: spanish-slug
scientific_name: Arion vulgaris
taxa: [Arion vulgaris, Arion lusitanicus, Arion rufus, Arion]
category: garden
verdict: act_soon
legal_status: general
min_size_mm: 70
max_size_mm: 140
name: { en: Spanish slug, de: Spanische Wegschnecke }
aliases:
  en: [slug, large brown slug, Iberian slug]
  de: [Nacktschnecke, Wegschnecke, Kapuzinerschnecke]
search_terms:
  en: [lettuce, slime trail, seedlings, rain, hosta]
  de: [Salat, Schleimspur, Jungpflanzen, Regen, Hochbeet]
tagline: { en: Eats young plants, de: Frisst Jungpflanzen }
summary:
  en: Protect seedlings and collect the slugs at dusk.
  de: Schützen Sie Jungpflanzen und sammeln Sie abends ab.
appearance:
  en: A plain brown to orange slug, 7–14 cm long, with a wrinkled back. The breathing hole is in the front half of the mantle.
  de: Eine einfarbig braune bis orange Nacktschnecke von 7–14 cm mit runzligem Rücken. Das Atemloch liegt in der vorderen Hälfte des Mantels.
life_cycle:
  en: Each lays up to 400 eggs from late summer. The young overwinter in the soil and feed from early spring.
  de: Jedes Tier legt ab dem Spätsommer bis zu 400 Eier. Die Jungen überwintern im Boden und fressen ab dem zeitigen Frühjahr.
signs:
  en: Seedlings gone overnight, large ragged holes and silvery slime trails.
  de: Über Nacht verschwundene Setzlinge, große Fraßlöcher und silbrige Schleimspuren.
control:
  en: Barriers and regular collecting work best. Beer traps draw in more, and pellets also kill protected Roman snails.
  de: Barrieren und regelmäßiges Absammeln wirken am besten. Bierfallen locken weitere an, und Schneckenkorn tötet auch geschützte Weinbergschnecken.
risk_to_people:
  en: Not poisonous to touch. Wash salad and your hands well.
  de: Beim Anfassen ungiftig. Waschen Sie Salat und Hände gründlich.
risk_to_pets:
  en: Dogs can catch lungworm by eating slugs. Call a vet at once if a pet eats slug pellets.
  de: Hunde können sich beim Fressen mit Lungenwürmern anstecken. Rufen Sie sofort den Tierarzt, wenn ein Tier Schneckenkorn frisst.
cause:
  en: Mild winters, wet weather and evening watering, with long grass to hide in.
  de: Milde Winter, Regen und abendliches Gießen, dazu hohes Gras als Versteck.
duration:
  en: Damage falls after 2–3 weeks of collecting. Barriers are needed all season.
  de: Nach 2–3 Wochen Absammeln sinkt der Schaden. Barrieren braucht es die ganze Saison.
professional_help:
  en: A pest controller is not needed. A garden adviser can suggest plants that slugs avoid.
  de: Ein Schädlingsbekämpfer ist nicht nötig. Eine Gartenberatung nennt Pflanzen, die Schnecken meiden.
look_alikes:
  - pest_id: leopard-slug
    difference: { en: "Grey with black spots; leave it be", de: "Grau mit schwarzen Flecken; bitte schonen" }
  - pest_id: roman-snail
    difference: { en: "Has a large shell; protected in Germany", de: "Mit großem Gehäuse; in Deutschland geschützt" }
immediate_steps:
  - id: fit-collars
    title: { en: Collar young plants, de: Schneckenkragen setzen }
    detail: { en: "Press them into the soil and let no leaf hang over the rim.", de: "Drücken Sie sie in die Erde. Kein Blatt darf über den Rand hängen." }
  - id: collect-slugs
    title: { en: Collect at dusk, de: In der Dämmerung absammeln }
    detail: { en: "Wear gloves and leave spotted slugs and snails. Freeze the catch in a closed tub, and do not release it in the wild.", de: "Tragen Sie Handschuhe und schonen Sie gefleckte Tiere und Gehäuseschnecken. Frieren Sie den Fang in einer dichten Dose ein, statt ihn auszusetzen." }
  - id: lay-boards
    title: { en: Lay out boards, de: Bretter auslegen }
    detail: { en: "Slugs shelter underneath, where you can gather them by day.", de: "Darunter verkriechen sich die Tiere, und Sie können sie tagsüber einsammeln." }
prevention_steps:
  - id: water-mornings
    title: { en: Water in the morning, de: Morgens gießen }
    detail: { en: "Water each plant at the base, so the bed is dry by night.", de: "Gießen Sie gezielt an die Pflanze, damit das Beet nachts trocken ist." }
  - id: fit-fence
    title: { en: Fence the vegetable bed, de: Schneckenzaun aufstellen }
    detail: { en: "Use an angled rim and keep the grass beside it short.", de: "Wählen Sie eine abgewinkelte Kante und halten Sie das Gras daneben kurz." }
follow_up:
  count_method: sighting
  check_days: [3, 7, 14, 28, 56]
  clear_after_days: 21
  escalate_after_days: 56
  instruction:
    en: Count the slugs under your boards in the morning.
    de: Zählen Sie morgens die Schnecken unter Ihren Brettern.
  next_step:
    en: Look for leaves that bridge the barrier, and rake up the white egg clusters in autumn.
    de: Suchen Sie Blätter, die die Barriere überbrücken, und harken Sie im Herbst die weißen Gelege frei.
