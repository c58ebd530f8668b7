id: grain-weevil
scientific_name: Sitophilus granarius, S. oryzae
taxa: [Sitophilus granarius, Sitophilus oryzae, Sitophilus zeamais, Sitophilus]
category: food
verdict: act_soon
legal_status: general
min_size_mm: 2.5
max_size_mm: 5
name: { en: Grain weevil, de: Kornkäfer }
aliases:
  en: [rice weevil, granary weevil, maize weevil, wheat weevil]
  de: [Reiskäfer, Maiskäfer, Kornkrebs]
search_terms:
  en: [rice, pasta, snout, bird seed, hollow grains]
  de: [Reis, Nudeln, Rüssel, Vogelfutter, hohle Körner]
tagline: { en: Hollows out grain, de: Höhlt Körner aus }
summary:
  en: Breeds inside rice, grain and pasta. Find the bag.
  de: Entwickelt sich in Reis, Getreide und Nudeln. Finden Sie die Packung.
appearance:
  en: A narrow, dark brown beetle of 2.5–5 mm with a long snout. The rice weevil has four reddish spots and can fly.
  de: Ein schmaler, dunkelbrauner Käfer von 2,5–5 mm mit langem Rüssel. Der Reiskäfer hat vier rötliche Flecken und kann fliegen.
life_cycle:
  en: Each larva grows unseen inside one grain, for 1–3 months. The beetles live for half a year or more.
  de: Jede Larve wächst 1–3 Monate unsichtbar in einem Korn. Die Käfer leben ein halbes Jahr und länger.
signs:
  en: Hollow grains that float, dust in the packet and slow beetles wandering over the floor.
  de: Hohle Körner, die oben schwimmen, Staub in der Packung und langsame Käfer auf dem Boden.
control:
  en: Discard the source and freeze other grain, since larvae do not show from outside. Insecticide cannot reach them.
  de: Entsorgen Sie die Quelle und frieren Sie anderes Getreide ein, denn von außen sieht man die Larven nicht. Insektizid erreicht sie nicht.
risk_to_people:
  en: They do not bite. Infested grain turns damp and mouldy, so do not eat it.
  de: Sie beißen nicht. Befallenes Getreide wird feucht und schimmelt. Essen Sie es nicht.
risk_to_pets:
  en: Harmless in themselves. Replace infested seed and rodent feed.
  de: Selbst harmlos. Ersetzen Sie befallenes Vogel- und Nagerfutter.
cause:
  en: They were already inside the grain when you bought it.
  de: Sie steckten schon beim Kauf im Korn.
duration:
  en: Wandering beetles disappear within 4–6 weeks.
  de: Umherlaufende Käfer verschwinden in 4–6 Wochen.
professional_help:
  en: Get help if they last 8 weeks. Old grain may lie in a floor cavity.
  de: Holen Sie Hilfe, wenn sie 8 Wochen bleiben. In Hohlräumen im Boden kann altes Getreide liegen.
look_alikes:
  - pest_id: flour-beetle
    difference: { en: "Red-brown, with no snout", de: "Rotbraun, ohne Rüssel" }
  - pest_id: saw-toothed-grain-beetle
    difference: { en: "Flat and quick, with toothed sides", de: "Flach und flink, seitlich gezähnt" }
  - pest_id: bean-weevil
    difference: { en: "Mottled and plump, in dried beans", de: "Gescheckt und rundlich, in Bohnen" }
  - pest_id: vine-weevil
    difference: { en: "Far larger, and eats garden plants", de: "Viel größer, frisst Gartenpflanzen" }
immediate_steps:
  - id: discard-food
    title: { en: Bin infested grain, de: Befallenes entsorgen }
    detail: { en: "Check rice, pasta and bird seed, and take it outside in a sealed bag.", de: "Prüfen Sie Reis, Nudeln und Vogelfutter. Bringen Sie Befallenes verschlossen hinaus." }
  - id: freeze-food
    title: { en: Freeze the rest, de: Den Rest einfrieren }
    detail: { en: "Give it at least 7 days at −18 °C.", de: "Lassen Sie ihn mindestens 7 Tage bei −18 °C." }
  - id: vacuum-grains
    title: { en: Vacuum up every grain, de: Jedes Korn aufsaugen }
    detail: { en: "Pull out the drawers and look behind them.", de: "Ziehen Sie Schubladen heraus und sehen Sie dahinter nach." }
prevention_steps:
  - id: seal-food
    title: { en: Keep grain in jars, de: Getreide in Gläsern lagern }
    detail: { en: "An infested purchase then stays in one jar.", de: "So bleibt ein befallener Einkauf auf ein Glas beschränkt." }
  - id: store-seed-apart
    title: { en: Store bird seed elsewhere, de: Vogelfutter getrennt lagern }
    detail: { en: "Keep it in a lidded tub and use it up in one season.", de: "Halten Sie es in einem Deckeleimer und verbrauchen Sie es in einer Saison." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 42, 56, 84]
  clear_after_days: 42
  escalate_after_days: 56
  instruction:
    en: Count the weevils on shelves, on the floor and in jars.
    de: Zählen Sie die Käfer in Fächern, am Boden und in Gläsern.
  next_step:
    en: Check wheat-filled heat pillows, bean bags and harvest decorations.
    de: Prüfen Sie Körnerkissen, Wurfsäckchen und Erntedekoration.
