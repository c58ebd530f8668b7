id: fruit-fly
scientific_name: Drosophila spp.
taxa: [Drosophila, Drosophilidae]
category: food
verdict: nuisance
legal_status: general
min_size_mm: 2
max_size_mm: 4
name: { en: Fruit fly, de: Fruchtfliege }
aliases:
  en: [vinegar fly, wine fly]
  de: [Essigfliege, Obstfliege, Taufliege]
search_terms:
  en: [fruit bowl, banana, food waste, wine, red eyes]
  de: [Obstschale, Banane, Biomüll, Wein, rote Augen]
tagline: { en: Loves ripe fruit, de: Mag reifes Obst }
summary:
  en: Harmless, and soon gone once nothing is fermenting.
  de: Harmlos und bald weg, wenn nichts mehr gärt.
appearance:
  en: A plump, tan fly of 2–4 mm, usually with red eyes. It hovers slowly over fruit and glasses.
  de: Eine gedrungene, gelbbraune Fliege von 2–4 mm, meist mit roten Augen. Sie schwebt langsam über Obst und Gläsern.
life_cycle:
  en: A female lays hundreds of eggs on fermenting food. In summer they become flies in about 10 days.
  de: Ein Weibchen legt Hunderte Eier an Gärendes. Im Sommer werden daraus in etwa 10 Tagen Fliegen.
signs:
  en: A cloud rises from the fruit bowl or bin. Pupae like sesame seeds stick inside the lid.
  de: Von Obstschale oder Mülleimer steigt eine Wolke auf. Im Deckel kleben Puppen wie Sesamkörner.
control:
  en: Remove every breeding place and catch the rest with vinegar. No insecticide is needed.
  de: Entfernen Sie jede Brutstelle und fangen Sie den Rest mit Essig. Ein Insektizid ist nicht nötig.
risk_to_people:
  en: They do not bite, but they make fruit spoil faster.
  de: Sie stechen nicht, lassen Obst aber schneller verderben.
risk_to_pets:
  en: None, even if swallowed.
  de: Keine, auch nicht beim Verschlucken.
cause:
  en: Eggs come in on fruit, and the smell draws more flies through the window.
  de: Eier kommen mit dem Obst ins Haus, und der Geruch lockt weitere Fliegen durchs Fenster.
duration:
  en: About 1–2 weeks after the source has gone.
  de: Etwa 1–2 Wochen, nachdem die Quelle weg ist.
professional_help:
  en: Rarely needed. If they last 6 weeks, have the drains and the species checked.
  de: Selten nötig. Bleiben sie 6 Wochen, lassen Sie Abflüsse und Art prüfen.
look_alikes:
  - pest_id: fungus-gnat
    difference: { en: "Black and slender, around potting soil", de: "Schwarz und schlank, an Blumenerde" }
  - pest_id: drain-fly
    difference: { en: "Furry, with heart-shaped wings", de: "Pelzig, mit herzförmigen Flügeln" }
  - pest_id: scuttle-fly
    difference: { en: "Humped, and runs in jerks", de: "Buckelig, rennt ruckartig" }
immediate_steps:
  - id: chill-fruit
    title: { en: Chill ripe fruit, de: Reifes Obst kühlen }
    detail: { en: "Throw out anything split or mushy.", de: "Werfen Sie Aufgeplatztes und Matschiges weg." }
  - id: empty-bin
    title: { en: Empty the food bin, de: Biomüll leeren }
    detail: { en: "Wash the bin and its lid in hot water.", de: "Spülen Sie Eimer und Deckel heiß aus." }
  - id: set-trap
    title: { en: Set a vinegar trap, de: Essigfalle aufstellen }
    detail: { en: "Mix cider vinegar and water with a drop of washing-up liquid.", de: "Mischen Sie Apfelessig und Wasser mit einem Tropfen Spülmittel." }
prevention_steps:
  - id: rinse-bottles
    title: { en: Rinse empty bottles, de: Leergut ausspülen }
    detail: { en: "A few drops of juice or beer are enough to breed in.", de: "Wenige Tropfen Saft oder Bier reichen zum Brüten." }
  - id: buy-less
    title: { en: Buy fruit in small amounts, de: Obst in kleinen Mengen kaufen }
    detail: { en: "In summer, take peelings out every day.", de: "Bringen Sie Schalen im Sommer täglich hinaus." }
follow_up:
  count_method: trap
  check_days: [3, 7, 14, 21, 42]
  clear_after_days: 14
  escalate_after_days: 42
  instruction:
    en: Count the flies in the vinegar trap, then refill it.
    de: Zählen Sie die Fliegen in der Essigfalle und füllen Sie sie neu.
  next_step:
    en: Look for a forgotten onion or potato, a sour cloth or a spill behind the bin.
    de: Suchen Sie nach einer vergessenen Zwiebel oder Kartoffel, einem sauren Lappen oder Resten hinter dem Eimer.
