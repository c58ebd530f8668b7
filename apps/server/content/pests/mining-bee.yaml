id: mining-bee
scientific_name: Andrena spp.
taxa: [Andrena, Andrenidae, Colletes, Halictus, Lasioglossum]
category: protected
verdict: harmless
legal_status: special
legal_notice_ids: [special]
hazards: [sting]
min_size_mm: 7
max_size_mm: 16
name: { en: Mining bee, de: Sandbiene }
aliases:
  en: [ground bee, miner bee, tawny mining bee]
  de: [Erdbiene, Wildbiene]
search_terms:
  en: [soil cones, lawn, holes, spring, paving]
  de: [Erdhügelchen, Rasen, Löcher, Frühling, Pflasterfugen]
tagline: { en: Gone in weeks, de: Nur für Wochen da }
summary:
  en: Protected in Germany. It rarely stings and is gone in a few weeks.
  de: In Deutschland geschützt. Sie sticht selten und ist in einigen Wochen fort.
appearance:
  en: A furry bee of 7–16 mm in brown, fox red or grey and black, often with pollen on its hind legs.
  de: Pelzige Biene von 7–16 mm, braun, fuchsrot oder grau-schwarz, oft mit Pollen an den Hinterbeinen.
life_cycle:
  en: Each female digs her own burrow, mostly in spring. The young stay underground until the next year.
  de: Jedes Weibchen gräbt seinen eigenen Gang, meist im Frühling. Der Nachwuchs bleibt bis zum nächsten Jahr im Boden.
signs:
  en: Many small soil cones with one bee each, and males cruising low over the ground.
  de: Viele kleine Erdkegel mit je einer Biene, darüber niedrig kreisende Männchen.
control:
  en: No treatment is needed, and in Germany none is allowed. Do not dig, flood or cover the nests.
  de: Eine Bekämpfung ist unnötig und in Deutschland verboten. Nester nicht umgraben, fluten oder abdecken.
risk_to_people:
  en: They do not defend their nests, and stings are rare and mild. Call 112 (911 in North America) for breathlessness or faintness after any sting.
  de: Sie verteidigen ihre Nester nicht, Stiche sind selten und schwach. Rufen Sie bei Atemnot oder Schwindel nach einem Stich die 112.
risk_to_pets:
  en: Very low. Just stop dogs digging there.
  de: Sehr gering. Lassen Sie Hunde dort nur nicht graben.
cause:
  en: Sunny, dry ground with thin grass or sandy joints.
  de: Sonniger, trockener Boden mit schütterem Gras oder sandigen Fugen.
duration:
  en: They fly for 4–6 weeks, then rain levels the cones.
  de: Sie fliegen 4–6 Wochen, danach ebnet der Regen die Hügel ein.
professional_help:
  en: Ask the conservation authority before digging or paving over a nest site.
  de: Fragen Sie die Naturschutzbehörde, bevor Sie einen Nistplatz umgraben oder pflastern.
look_alikes:
  - pest_id: common-wasp
    difference: { en: Smooth and yellow; many share one hole, de: Glatt und gelb; viele nutzen ein Loch }
  - pest_id: honey-bee
    difference: { en: "Lives in a colony, not in the soil", de: "Lebt im Volk, nicht im Boden" }
  - pest_id: mason-bee
    difference: { en: Plugs holes in walls and frames with mud, de: Mauert Löcher in Wänden und Rahmen zu }
immediate_steps:
  - id: leave-holes-open
    title: { en: Leave the holes open, de: Löcher offen lassen }
    detail: { en: "You can use the garden as usual. Wear shoes on that patch if you are allergic.", de: "Sie können den Garten wie gewohnt nutzen. Tragen Sie dort bei einer Allergie Schuhe." }
prevention_steps:
  - id: mow-in-evening
    title: { en: Mow in the evening, de: Abends mähen }
    detail: { en: "The bees are underground by then. Do not rake or reseed this patch.", de: "Dann sind die Bienen im Boden. Verzichten Sie an dieser Stelle auf Vertikutieren und Nachsäen." }
