id: crawling-insect-monitors
position: 250
method: monitoring
name:
  en: Crawling insect monitors
  de: Klebefallen für Kriechinsekten
description:
  en: 'Unbaited glue traps for shelves and floor edges. Set several and date them: the fullest one
    is nearest to the source.'
  de: 'Klebefallen ohne Köder für Regale und Bodenränder. Mehrere aufstellen und mit Datum versehen:
    Die vollste steht der Quelle am nächsten.'
safety_notes:
  en: For indoor use only. Place where children and pets cannot touch the glue.
  de: Nur für Innenräume. So platzieren, dass Kinder und Haustiere den Leim nicht berühren.
pest_ids: [varied-carpet-beetle, fur-beetle, berlin-beetle, bean-weevil, biscuit-beetle,
  cigarette-beetle, flour-beetle, grain-weevil, larder-beetle, mealworm-beetle,
  saw-toothed-grain-beetle, spider-beetle, brown-recluse, case-bearing-clothes-moth,
  brown-house-moth]
variants:
  - id: crawling-insect-monitors-6
    product_id: crawling-insect-monitors
    size_label: {en: 6 traps, de: 6 Fallen}
    content_amount: 6
    content_unit: piece
    base_price_unit: piece
    price_cents: 749
    stock: 200
  - id: crawling-insect-monitors-12
    product_id: crawling-insect-monitors
    size_label: {en: 12 traps, de: 12 Fallen}
    content_amount: 12
    content_unit: piece
    base_price_unit: piece
    price_cents: 1290
    stock: 150
