id: cockchafer-grub
scientific_name: Melolontha, Amphimallon, Phyllopertha
taxa: [Melolontha, Amphimallon, Phyllopertha, Phyllophaga, Cyclocephala]
category: garden
verdict: act_soon
legal_status: general
min_size_mm: 15
max_size_mm: 50
name: { en: Chafer grub, de: Engerling }
aliases:
  en: [cockchafer grub, white grub, June bug grub, lawn grub, May bug larva]
  de: [Maikäferlarve, Junikäferlarve, Gartenlaubkäferlarve]
search_terms:
  en: [lawn, brown patches, roots, turf, crows]
  de: [Rasen, braune Stellen, Wurzeln, Grasnarbe, Krähen]
tagline: { en: Eats lawn roots, de: Frisst Rasenwurzeln }
summary:
  en: A few do no harm. Many can loosen a lawn.
  de: Wenige schaden nicht. Viele können den Rasen ablösen.
appearance:
  en: A cream, C-shaped grub of 15–50 mm with a large brown head and six long legs. It moves on its side or belly.
  de: Eine cremeweiße, C-förmige Larve von 15–50 mm mit großem braunem Kopf und sechs langen Beinen. Sie bewegt sich seitlich oder bäuchlings.
life_cycle:
  en: Eggs are laid in early summer. Garden chafers spend one year in the soil, cockchafers three to four.
  de: Die Eiablage ist im Frühsommer. Gartenlaubkäfer leben ein Jahr im Boden, Maikäfer drei bis vier.
signs:
  en: Turf yellows and lifts like a mat. Crows and badgers tear it up.
  de: Der Rasen vergilbt und lässt sich wie eine Matte abheben. Krähen und Dachse reißen ihn auf.
control:
  en: Collect the grubs and reseed. Nematodes work best on young garden chafer grubs, and poorly on cockchafers.
  de: Sammeln Sie die Larven ab und säen Sie nach. Nematoden wirken vor allem gegen junge Gartenlaubkäfer, kaum gegen Maikäfer.
risk_to_people:
  en: None. The damage is to plants only.
  de: Keine. Der Schaden betrifft nur Pflanzen.
risk_to_pets:
  en: A dog that eats many may get an upset stomach.
  de: Frisst ein Hund viele, kann er Durchfall bekommen.
cause:
  en: The beetles prefer short, thin turf on warm, light soil.
  de: Die Käfer bevorzugen kurzen, lückigen Rasen auf warmem, leichtem Boden.
duration:
  en: Nematodes take 6–8 weeks. The lawn recovers the next spring.
  de: Nematoden brauchen 6–8 Wochen. Der Rasen erholt sich im nächsten Frühjahr.
professional_help:
  en: If large areas die two years running, ask a garden advice service to name the species.
  de: Sterben zwei Jahre in Folge große Flächen ab, lassen Sie die Art von einer Gartenberatung bestimmen.
look_alikes:
  - pest_id: rose-chafer-grub
    difference: { en: "Protected in Germany; short legs, crawls on its back", de: "In Deutschland geschützt; kurze Beine, kriecht auf dem Rücken" }
  - pest_id: vine-weevil
    difference: { en: "Its grub is small and legless, mostly in pots", de: "Die Larve ist klein und beinlos, meist in Töpfen" }
immediate_steps:
  - id: watch-it-crawl
    title: { en: Watch it crawl, de: Kriechen beobachten }
    detail: { en: "A grub that crawls on its back is a rose chafer. Leave it be, and any grub in compost or rotten wood too: rose chafers, rhinoceros beetles and stag beetles are protected in Germany.", de: "Kriecht die Larve auf dem Rücken, ist es ein Rosenkäfer. Schonen Sie sie und alle Engerlinge in Kompost oder morschem Holz: Rosen-, Nashorn- und Hirschkäfer sind in Deutschland geschützt." }
  - id: collect-grubs
    title: { en: Collect the grubs, de: Larven absammeln }
    detail: { en: "Fold back loose turf, pick them out and press it down again.", de: "Klappen Sie losen Rasen hoch, sammeln Sie sie ab und treten Sie ihn fest." }
  - id: water-in-nematodes
    title: { en: Water in nematodes, de: Nematoden gießen }
    detail: { en: "Apply Heterorhabditis from July to September, in soil above 12 °C. Keep it moist for two weeks.", de: Gießen Sie Heterorhabditis von Juli bis September bei über 12 °C Bodenwärme. Zwei Wochen feucht halten. }
prevention_steps:
  - id: mow-higher
    title: { en: Mow higher, de: Höher mähen }
    detail: { en: Grass of 6 cm or more hinders egg laying., de: Gras ab 6 cm Höhe erschwert die Eiablage. }
  - id: reseed-bare-patches
    title: { en: Reseed bare patches, de: Lücken nachsäen }
    detail: { en: Dense turf copes with some root loss., de: Dichter Rasen verkraftet etwas Wurzelfraß. }
follow_up:
  count_method: sighting
  check_days: [21, 42, 63, 270, 365]
  clear_after_days: 270
  escalate_after_days: 365
  instruction:
    en: Lift a spade's width of turf and count the grubs.
    de: Heben Sie ein spatenbreites Rasenstück an und zählen Sie die Larven.
  next_step:
    en: Dig over the worst patches and sow afresh.
    de: Graben Sie die schlimmsten Stellen um und säen Sie neu.
