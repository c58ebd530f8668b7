id: green-shieldbug
scientific_name: Palomena prasina, Nezara viridula
taxa: [Palomena prasina, Nezara viridula, Chinavia hilaris]
category: garden
verdict: nuisance
legal_status: general
min_size_mm: 12
max_size_mm: 16
name: { en: Green shieldbug, de: Grüne Stinkwanze }
aliases:
  en: [green stink bug, southern green stink bug, common green shieldbug]
  de: [Grüne Reiswanze, Faule Grete, Gemeiner Grünling]
search_terms:
  en: [tomatoes, beans, raspberries, green bug, smell]
  de: [Tomaten, Bohnen, Himbeeren, grüne Wanze, Gestank]
tagline: { en: Blemishes fruit, de: Saugt an Früchten }
summary:
  en: Harmless indoors. In numbers it blemishes tomatoes and beans.
  de: Im Haus harmlos. In großer Zahl schädigt sie Tomaten und Bohnen.
appearance:
  en: A plain green shield of 12–16 mm that may turn brown in winter. Young of the southern species are round, black or green, with white dots.
  de: Einfarbig grüner Schild von 12–16 mm, im Winter oft braun. Junge Reiswanzen sind rund, schwarz oder grün und weiß gepunktet.
life_cycle:
  en: Eggs are laid in neat clusters under leaves from May. The young mature in about two months, and adults overwinter.
  de: Ab Mai liegen die Eier in ordentlichen Gelegen unter Blättern. Die Jungen sind nach etwa zwei Monaten ausgewachsen und überwintern.
signs:
  en: Pale, corky spots on tomatoes, misshapen pods and berries that taste off.
  de: Helle, korkige Stellen an Tomaten, verformte Hülsen und unangenehm schmeckende Beeren.
control:
  en: A few need no action. On vegetables, collect the bugs and eggs and use netting.
  de: Bei wenigen müssen Sie nichts tun. Sammeln Sie an Gemüse Tiere und Gelege ab und nutzen Sie Netze.
risk_to_people:
  en: They do not bite. Blemished fruit is safe to eat.
  de: Sie beißen nicht. Angestochene Früchte können Sie essen.
risk_to_pets:
  en: The defensive fluid can cause brief drooling.
  de: Das Abwehrsekret kann kurzes Speicheln auslösen.
cause:
  en: Ripening fruit and hot summers. In autumn, warm walls draw them in.
  de: Reifende Früchte und heiße Sommer. Im Herbst locken warme Wände.
duration:
  en: Numbers peak in August and September and drop with the first cold nights.
  de: Am häufigsten sind sie im August und September, mit kalten Nächten werden es weniger.
professional_help:
  en: Ask a garden advice service if you lose much of the crop.
  de: Fragen Sie eine Gartenberatung, wenn ein großer Teil der Ernte leidet.
look_alikes:
  - pest_id: brown-marmorated-stink-bug
    difference: { en: "Mottled brown, white bands on the antennae", de: "Braun marmoriert, weiße Ringe an den Fühlern" }
immediate_steps:
  - id: collect-them-early
    title: { en: Collect them early, de: Frühmorgens absammeln }
    detail: { en: "Tap them into a jar while they are cold and slow. Carry indoor strays outside.", de: "Klopfen Sie sie in ein Glas, solange sie kühl und träge sind. Tragen Sie Irrgäste aus dem Haus." }
  - id: remove-egg-clusters
    title: { en: Remove egg clusters, de: Gelege entfernen }
    detail: { en: "Look under the leaves for honeycomb patches of tiny barrels.", de: "Suchen Sie unter den Blättern nach wabenartig gereihten Tönnchen." }
prevention_steps:
  - id: net-crops
    title: { en: Net the crops, de: Kulturen einnetzen }
    detail: { en: "Cover beds and greenhouse vents with fine mesh in May, leaving pollinators access at flowering.", de: "Decken Sie Beete und Gewächshausfenster ab Mai mit feinem Netz ab. Lassen Sie zur Blüte Bestäuber hinein." }
  - id: clear-greenhouse
    title: { en: Clear the greenhouse, de: Gewächshaus ausräumen }
    detail: { en: "Remove spent plants in autumn so fewer spend the winter there.", de: "Entfernen Sie im Herbst alte Pflanzen, damit dort weniger überwintern." }
follow_up:
  count_method: sighting
  check_days: [7, 14, 28, 42]
  clear_after_days: 21
  escalate_after_days: 56
  instruction:
    en: Count adults and young on the same five plants.
    de: Zählen Sie erwachsene und junge Wanzen an denselben fünf Pflanzen.
  next_step:
    en: Collect every other day, check nearby weeds and harvest a little earlier.
    de: Sammeln Sie jeden zweiten Tag, prüfen Sie Wildkräuter daneben und ernten Sie etwas früher.
