id: cellar-spider
scientific_name: Pholcus phalangioides
taxa: [Pholcus phalangioides, Pholcidae, Pholcus, Holocnemus pluchei]
category: garden
verdict: harmless
legal_status: general
min_size_mm: 7
max_size_mm: 10
name: { en: Cellar spider, de: Zitterspinne }
aliases:
  en: [daddy longlegs spider, vibrating spider]
  de: [Große Zitterspinne]
search_terms:
  en: [ceiling, corner, cobweb, thin legs, cellar]
  de: [Decke, Zimmerecke, Spinnweben, dünne Beine, Keller]
tagline: { en: Catches mosquitoes, de: Fängt Mücken }
summary:
  en: A harmless lodger that catches flies and other spiders.
  de: Eine harmlose Mitbewohnerin, die Mücken und andere Spinnen fängt.
appearance:
  en: A pale, tube-shaped body of 7–10 mm on thread-thin legs. It hangs upside down and shakes its web when disturbed.
  de: Blasser, länglicher Körper von 7–10 mm auf fadendünnen Beinen. Sie hängt kopfüber und bringt bei Störung ihr Netz zum Zittern.
life_cycle:
  en: The female carries about 30 eggs in her jaws until they hatch. She can live for three years.
  de: Das Weibchen trägt etwa 30 Eier bis zum Schlupf mit den Kiefern. Es wird bis zu drei Jahre alt.
signs:
  en: Loose, untidy webs in ceiling corners, with wrapped insects on the floor below.
  de: Lockere, unordentliche Netze in Deckenecken, darunter eingesponnene Insektenreste.
control:
  en: No treatment is needed. Dust away the webs that bother you.
  de: Eine Bekämpfung ist nicht nötig. Entfernen Sie nur Netze, die Sie stören.
risk_to_people:
  en: None. The story of its deadly venom is a myth.
  de: Keine. Ihr angeblich tödliches Gift ist eine Legende.
risk_to_pets:
  en: None, even if a pet eats one.
  de: Keine, auch wenn ein Haustier eine frisst.
cause:
  en: Quiet, frost-free corners. In cool climates it lives almost only in buildings.
  de: Ruhige, frostfreie Ecken. In kühlem Klima lebt sie fast nur in Gebäuden.
duration:
  en: Present all year. One may keep the same corner for months.
  de: Sie ist ganzjährig da und bleibt oft monatelang in derselben Ecke.
professional_help:
  en: Not needed, however many webs there are.
  de: Nicht nötig, auch bei vielen Netzen.
look_alikes:
  - pest_id: crane-fly
    difference: { en: Six legs and two wings, de: Sechs Beine und zwei Flügel }
  - pest_id: giant-house-spider
    difference: { en: "Dark and hairy, runs across the floor", de: "Dunkel und behaart, läuft über den Boden" }
  - pest_id: brown-recluse
    difference: { en: Sturdier legs and a violin mark; USA, de: "Kräftigere Beine, Geigenzeichnung; USA" }
immediate_steps:
  - id: move-it-with-glass
    title: { en: Move it with a glass, de: Mit einem Glas umsetzen }
    detail: { en: "A cellar or garage suits it better than the cold outdoors.", de: "Im Keller oder in der Garage geht es ihr besser als draußen in der Kälte." }
prevention_steps:
  - id: dust-corners
    title: { en: Dust the corners, de: Ecken abstauben }
    detail: { en: "Where webs are removed every few weeks, it settles elsewhere.", de: "Wo die Netze alle paar Wochen verschwinden, siedelt sie um." }
