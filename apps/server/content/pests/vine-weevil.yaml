id: vine-weevil
scientific_name: Otiorhynchus sulcatus
taxa: [Otiorhynchus sulcatus, Otiorhynchus]
category: garden
verdict: act_soon
legal_status: general
min_size_mm: 8
max_size_mm: 12
name: { en: Vine weevil, de: Dickmaulrüssler }
aliases:
  en: [black vine weevil, root weevil, strawberry root weevil]
  de: [Gefurchter Dickmaulrüssler, Rüsselkäfer]
search_terms:
  en: [notched leaves, rhododendron, pots, wilting]
  de: [Buchtenfraß, Rhododendron, Kirschlorbeer, Kübel]
tagline: { en: Notches leaves, de: Kerbt Blätter }
summary:
  en: The notches are cosmetic, but the grubs kill pot plants.
  de: Die Kerben stören nur optisch, doch die Larven töten Kübelpflanzen.
appearance:
  en: A matt black, flightless beetle of 8–12 mm with a broad snout and elbowed antennae. The grubs are white and legless with a brown head.
  de: Ein mattschwarzer, flugunfähiger Käfer von 8–12 mm mit breitem Rüssel und geknickten Fühlern. Die Larven sind weiß und beinlos mit braunem Kopf.
life_cycle:
  en: Females lay all summer without mating. The grubs eat roots until spring, and new beetles appear in May.
  de: Die Weibchen legen den Sommer über ohne Paarung Eier. Die Larven fressen bis zum Frühjahr Wurzeln, neue Käfer kommen im Mai.
signs:
  en: Rounded notches in leaf edges, and plants that wilt in moist soil.
  de: Halbrunde Kerben an Blatträndern und Pflanzen, die trotz feuchter Erde welken.
control:
  en: Collect beetles at night and use nematodes against the grubs. Strays indoors do no damage to the house.
  de: Sammeln Sie Käfer nachts ab und setzen Sie Nematoden gegen die Larven ein. Irrgäste im Haus schaden dem Gebäude nicht.
risk_to_people:
  en: None. It does not bite or go for stored food.
  de: Keine. Er beißt nicht und geht nicht an Vorräte.
risk_to_pets:
  en: None. The nematodes do not affect pets either.
  de: Keine. Auch die Nematoden befallen keine Haustiere.
cause:
  en: It usually arrives in the root ball of a bought plant.
  de: Meist kommt er im Wurzelballen gekaufter Pflanzen.
duration:
  en: Allow one to two seasons. Old notches stay on evergreen leaves.
  de: Rechnen Sie mit ein bis zwei Jahren. Alte Kerben bleiben an immergrünem Laub.
professional_help:
  en: Ask a nursery if a whole hedge declines after two treatments.
  de: Fragen Sie eine Baumschule, wenn eine Hecke nach zwei Behandlungen weiter kümmert.
look_alikes:
  - pest_id: grain-weevil
    difference: { en: "Under 5 mm, thin snout, in rice or grain", de: "Unter 5 mm, dünner Rüssel, in Reis oder Getreide" }
  - pest_id: rose-chafer-grub
    difference: { en: Protected in Germany; much larger grub with six legs, de: In Deutschland geschützt; viel größere Larve mit sechs Beinen }
immediate_steps:
  - id: collect-after-dark
    title: { en: Collect after dark, de: Nachts absammeln }
    detail: { en: Shake branches over a pale cloth by torchlight., de: Schütteln Sie die Zweige im Licht einer Taschenlampe über einem hellen Tuch aus. }
  - id: repot-wilting-plants
    title: { en: Repot wilting plants, de: Welke Pflanzen umtopfen }
    detail: { en: Rinse the roots and use fresh soil., de: Spülen Sie die Wurzeln ab und nehmen Sie frische Erde. }
  - id: water-in-nematodes
    title: { en: Water in nematodes, de: Nematoden gießen }
    detail: { en: "Treat in April–May or August–September, in moist soil above 12 °C.", de: "Behandeln Sie im April/Mai oder August/September, bei feuchtem Boden über 12 °C." }
prevention_steps:
  - id: check-new-plants
    title: { en: Check new plants, de: Neue Pflanzen prüfen }
    detail: { en: Look at the leaf edges and the root ball before planting., de: Sehen Sie sich vor dem Pflanzen Blattränder und Ballen an. }
  - id: lay-out-boards
    title: { en: Lay out boards, de: Brettchen auslegen }
    detail: { en: "From May, beetles hide beneath them by day and are easy to collect.", de: Ab Mai sitzen die Käfer tagsüber darunter und lassen sich absammeln. }
follow_up:
  count_method: sighting
  check_days: [14, 28, 56, 84, 270, 365]
  clear_after_days: 270
  escalate_after_days: 365
  instruction:
    en: Count the beetles on the same plants after dark.
    de: Zählen Sie nach Einbruch der Dunkelheit die Käfer an denselben Pflanzen.
  next_step:
    en: Repeat the nematodes in the next spring or autumn, including nearby pots.
    de: Wiederholen Sie die Nematodengabe im Frühjahr oder Herbst, auch in Nachbartöpfen.
