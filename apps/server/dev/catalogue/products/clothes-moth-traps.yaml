id: clothes-moth-traps
position: 40
method: monitoring
name:
  en: Clothes moth traps
  de: Kleidermottenfallen
description:
  en: Pheromone traps that show whether clothes moths are flying. They catch only males, so they track
    progress and do not end an infestation. One trap lasts eight weeks.
  de: Pheromonfallen, die zeigen, ob Kleidermotten fliegen. Sie fangen nur Männchen, dienen also der
    Kontrolle und beenden keinen Befall. Eine Falle hält acht Wochen.
safety_notes:
  en: For indoor use only. Place where children and pets cannot touch the glue.
  de: Nur für Innenräume. So platzieren, dass Kinder und Haustiere den Leim nicht berühren.
pest_ids: [webbing-clothes-moth]
variants:
  - id: clothes-moth-traps-2
    product_id: clothes-moth-traps
    size_label: {en: 2 traps, de: 2 Fallen}
    content_amount: 2
    content_unit: piece
    base_price_unit: piece
    price_cents: 649
    stock: 200
  - id: clothes-moth-traps-6
    product_id: clothes-moth-traps
    size_label: {en: 6 traps, de: 6 Fallen}
    content_amount: 6
    content_unit: piece
    base_price_unit: piece
    price_cents: 1599
    sale_price_cents: 1299
    stock: 150
