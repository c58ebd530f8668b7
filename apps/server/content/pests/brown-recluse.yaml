id: brown-recluse
scientific_name: Loxosceles reclusa
taxa: [Loxosceles reclusa, Loxosceles]
category: hygiene
verdict: act_soon
legal_status: general
hazards: [venomous-bite]
min_size_mm: 6
max_size_mm: 12
name: { en: Brown recluse, de: Braune Einsiedlerspinne }
aliases:
  en: [violin spider, fiddleback]
  de: [Geigenspinne, Violinspinne, Einsiedlerspinne]
search_terms:
  en: [violin mark, closet, boxes, bite]
  de: [Geigenzeichnung, Schrank, Kartons, Biss]
tagline: { en: Shy but venomous, de: "Scheu, aber giftig" }
summary:
  en: Bites are rare but need a doctor. It lives in the south-central USA.
  de: Bisse sind selten, brauchen aber ärztliche Hilfe. Sie lebt im mittleren Süden der USA.
appearance:
  en: Plain tan, 6–12 mm, with a dark violin behind the head, six eyes and unbanded legs without spines.
  de: Einfarbig hellbraun, 6–12 mm, mit dunkler Geige auf dem Vorderkörper, sechs Augen und ungeringelten Beinen ohne Stacheln.
life_cycle:
  en: It matures in about a year, lives 2–4 years and survives months without food.
  de: Sie ist nach etwa einem Jahr erwachsen, lebt 2–4 Jahre und übersteht Monate ohne Nahrung.
signs:
  en: Shed skins and loose silk in undisturbed boxes. A sore alone does not identify it.
  de: Häute und lockere Fäden in unberührten Kartons. Eine Wunde allein beweist sie nicht.
control:
  en: Cut down its hiding places and use sticky traps indoors. Foggers do not work.
  de: Verringern Sie Verstecke und stellen Sie im Haus Klebefallen auf. Vernebler wirken nicht.
risk_to_people:
  en: Most bites heal, but some form a deep wound. Call 112 (911 in North America) for fever, dark urine or a widespread rash, above all in a child.
  de: Die meisten Bisse heilen, manche werden zu tiefen Wunden. Wählen Sie bei Fieber, dunklem Urin oder großflächigem Ausschlag die 112 (in Nordamerika 911), besonders bei Kindern.
risk_to_pets:
  en: A suspected bite needs a vet the same day.
  de: Bei Bissverdacht am selben Tag zum Tierarzt.
cause:
  en: Dry, quiet storage. It travels in boxes and furniture.
  de: Trockene, ruhige Lagerräume. Sie reist in Kartons und Möbeln.
duration:
  en: Reducing a population takes many months.
  de: Einen Bestand zu verringern dauert viele Monate.
professional_help:
  en: Call a pest controller for repeated finds, or with small children at home.
  de: Rufen Sie bei wiederholten Funden oder mit kleinen Kindern im Haus einen Schädlingsbekämpfer.
look_alikes:
  - pest_id: giant-house-spider
    difference: { en: "Hairy, with a patterned abdomen", de: "Behaart, mit gemustertem Hinterleib" }
  - pest_id: cellar-spider
    difference: { en: Thread-thin legs; hangs in a ceiling web, de: Fadendünne Beine; hängt im Deckennetz }
  - pest_id: nosferatu-spider
    difference: { en: "Stout, with banded legs", de: "Kräftig, mit geringelten Beinen" }
immediate_steps:
  - id: if-bitten-get-advice
    title: { en: "If bitten, get advice", de: Bei Biss Rat holen }
    detail: { en: Wash and cool the bite and call a doctor or poison centre now. Do not cut it., de: Waschen und kühlen Sie den Biss und rufen Sie sofort Arzt oder Giftnotruf an. Nicht einschneiden. }
  - id: clear-around-bed
    title: { en: Clear around the bed, de: Bett freistellen }
    detail: { en: Pull it from the wall and keep covers off the floor., de: Rücken Sie es von der Wand und lassen Sie nichts auf den Boden hängen. }
  - id: set-sticky-traps
    title: { en: Set sticky traps, de: Klebefallen aufstellen }
    detail: { en: Lay them along walls and in wardrobes., de: Legen Sie sie an Wände und in Schränke. }
prevention_steps:
  - id: shake-out-clothes
    title: { en: Shake out clothes, de: Kleidung ausschütteln }
    detail: { en: Do the same with shoes and towels., de: Tun Sie das auch mit Schuhen und Handtüchern. }
  - id: use-sealed-boxes
    title: { en: Use sealed boxes, de: Dichte Boxen nutzen }
    detail: { en: Wear gloves and long sleeves when replacing old cartons., de: Tragen Sie beim Umpacken alter Kartons Handschuhe und lange Ärmel. }
follow_up:
  count_method: trap
  check_days: [7, 14, 28, 56, 90]
  clear_after_days: 90
  escalate_after_days: 28
  instruction:
    en: Count new spiders on the traps without touching them.
    de: Zählen Sie neue Spinnen auf den Fallen, ohne sie zu berühren.
  next_step:
    en: Have the loft and wall cavities inspected.
    de: Lassen Sie Dachboden und Hohlräume untersuchen.
