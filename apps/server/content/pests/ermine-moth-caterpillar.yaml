id: ermine-moth-caterpillar
scientific_name: Yponomeuta spp.
taxa: [Yponomeuta]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 5
max_size_mm: 20
name: { en: Ermine moth caterpillar, de: Gespinstmotte }
aliases:
  en: [small ermine, bird-cherry ermine, spindle ermine]
  de: [Gespinstmottenraupe, Traubenkirschen-Gespinstmotte, Apfelgespinstmotte]
search_terms:
  en: [web, silk, bare shrub, bird cherry, spindle]
  de: [Gespinst, eingesponnen, kahl, Traubenkirsche, Pfaffenhütchen]
tagline: { en: Veils shrubs in silk, de: Spinnt Büsche ein }
summary:
  en: It looks dramatic, but the shrub will leaf again.
  de: Es sieht dramatisch aus, doch der Strauch treibt wieder aus.
appearance:
  en: Hairless, yellowish or grey caterpillars of up to 20 mm with rows of black dots.
  de: Unbehaarte, gelbliche oder graue Raupen bis 20 mm mit schwarzen Punktreihen.
life_cycle:
  en: They feed together in May and June. White, black-dotted moths fly in July.
  de: Sie fressen gemeinsam im Mai und Juni. Im Juli fliegen weiße, schwarz gepunktete Falter.
signs:
  en: Bird cherry, spindle, willow or apple wrapped in white silk, but never oak.
  de: Traubenkirsche, Pfaffenhütchen, Weide oder Apfel sind weiß eingesponnen, nie aber Eichen.
control:
  en: No treatment is needed. Birds and parasitic wasps reduce them.
  de: Eine Bekämpfung ist nicht nötig. Vögel und Schlupfwespen dezimieren sie.
risk_to_people:
  en: None. They have no irritant hairs.
  de: Keine. Sie haben keine Brennhaare.
risk_to_pets:
  en: Neither the caterpillars nor the silk harm pets.
  de: Weder Raupen noch Gespinst schaden Haustieren.
cause:
  en: Warm, dry springs favour mass outbreaks.
  de: Warme, trockene Frühjahre fördern Massenauftreten.
duration:
  en: New leaves usually appear by July.
  de: Meist zeigt sich bis Juli neues Laub.
professional_help:
  en: If the tree is an oak or the caterpillars are hairy, keep away and tell the council.
  de: Ist es eine Eiche oder sind die Raupen behaart, halten Sie Abstand und informieren Sie die Gemeinde.
look_alikes:
  - pest_id: oak-processionary
    difference: { en: "Long irritant hairs; on oak, keep away", de: "Lange Brennhaare; an Eichen, Abstand halten" }
  - pest_id: box-tree-moth
    difference: { en: Green and black; only in box, de: Grün-schwarz; nur im Buchsbaum }
immediate_steps:
  - id: wait-for-new-leaves
    title: { en: Wait for new leaves, de: Neuaustrieb abwarten }
    detail: { en: Water the shrub in dry weather., de: Gießen Sie den Strauch bei Trockenheit. }
prevention_steps:
  - id: check-young-apple-trees
    title: { en: Check young apple trees, de: Junge Apfelbäume prüfen }
    detail: { en: Snip out the first small webs in April to save the crop., de: "Schneiden Sie im April erste kleine Gespinste heraus, um die Ernte zu schonen." }
