id: drywood-termite
scientific_name: Incisitermes, Cryptotermes
taxa: [Incisitermes, Cryptotermes, Kalotermes, Kalotermitidae]
category: wood
verdict: act_soon
legal_status: general
min_size_mm: 6
max_size_mm: 12
name: { en: Drywood termite, de: Trockenholztermite }
aliases:
  en: [western drywood termite, powderpost termite]
  de: [Holztermite, Gelbhalstermite]
search_terms:
  en: [pellets, frass, furniture, window frame, wings]
  de: [Kotkörnchen, Möbel, Fensterrahmen, Flügel]
tagline: { en: Leaves tiny pellets, de: Streut Körnchen }
summary:
  en: It lives wholly inside dry wood. Have the extent checked.
  de: Sie lebt ganz im trockenen Holz. Lassen Sie das Ausmaß prüfen.
appearance:
  en: Swarmers are 6–12 mm and brown, often red-headed, with four equal wings and no waist. The pale young stay hidden.
  de: Schwärmer sind 6–12 mm lang, braun, oft rotköpfig, mit vier gleichen Flügeln und ohne Taille. Die blassen Jungtiere bleiben verborgen.
life_cycle:
  en: Small colonies grow for years before they swarm. They need no soil and live in warm regions.
  de: Kleine Völker wachsen Jahre, bevor sie schwärmen. Sie brauchen keinen Boden und leben in warmen Regionen.
signs:
  en: Heaps of hard, six-sided pellets of about 1 mm below pinholes.
  de: Häufchen harter, sechskantiger Körnchen von etwa 1 mm unter kleinen Löchern.
control:
  en: Freeze or replace small pieces. Buildings need professional heat, spot treatment or fumigation.
  de: Frieren Sie kleine Stücke ein oder ersetzen Sie sie. Gebäude brauchen fachgerechte Hitze-, Punkt- oder Gasbehandlung.
risk_to_people:
  en: No risk to health. Timber weakens slowly.
  de: Keine Gesundheitsgefahr. Das Holz wird langsam geschwächt.
risk_to_pets:
  en: None, but all pets must leave during a whole-house treatment.
  de: Keine, doch bei einer Gebäudebehandlung müssen alle Tiere hinaus.
cause:
  en: Swarmers entered bare wood, or came with furniture.
  de: Schwärmer drangen in rohes Holz ein oder kamen mit Möbeln.
duration:
  en: Treatment takes days. Watch for a year afterwards.
  de: Die Behandlung dauert Tage. Beobachten Sie danach ein Jahr lang.
professional_help:
  en: Get an independent inspection for pellets from any built-in wood.
  de: Lassen Sie Körnchen aus verbautem Holz unabhängig begutachten.
look_alikes:
  - pest_id: powderpost-beetle
    difference: { en: Leaves powder as fine as talc, de: Hinterlässt puderfeines Mehl }
  - pest_id: subterranean-termite
    difference: { en: Builds mud tubes and leaves no pellets, de: "Baut Erdröhren, hinterlässt keine Körnchen" }
immediate_steps:
  - id: save-some-pellets
    title: { en: Save some pellets, de: Körnchen aufheben }
    detail: { en: Clear the rest and mark the hole above., de: Entfernen Sie den Rest und markieren Sie das Loch darüber. }
  - id: freeze-small-items
    title: { en: Freeze small items, de: Kleines einfrieren }
    detail: { en: Bag them and freeze for 14 days at −18 °C., de: Frieren Sie die Stücke im Beutel 14 Tage bei −18 °C ein. }
  - id: book-inspection
    title: { en: Book an inspection, de: Prüfung beauftragen }
    detail: { en: "Ask for the loft, eaves and window frames to be included.", de: "Lassen Sie auch Dachboden, Traufe und Fensterrahmen ansehen." }
prevention_steps:
  - id: paint-bare-wood
    title: { en: Paint bare wood, de: Rohes Holz streichen }
    detail: { en: Fill cracks and joints first., de: Füllen Sie vorher Risse und Fugen. }
  - id: check-used-furniture
    title: { en: Check used furniture, de: Gebrauchte Möbel prüfen }
    detail: { en: Tap it over paper and look for pellets., de: Klopfen Sie sie über Papier ab und achten Sie auf Körnchen. }
follow_up:
  count_method: sighting
  check_days: [14, 30, 90, 180, 365]
  clear_after_days: 365
  escalate_after_days: 30
  instruction:
    en: Count fresh heaps of pellets at the cleaned spots.
    de: Zählen Sie frische Häufchen an den gereinigten Stellen.
  next_step:
    en: Ask whether the whole building needs treating.
    de: Fragen Sie, ob das ganze Gebäude behandelt werden muss.
