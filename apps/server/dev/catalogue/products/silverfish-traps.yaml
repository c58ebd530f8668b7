id: silverfish-traps
position: 10
method: monitoring
name:
  en: Silverfish traps
  de: Silberfischfallen
description:
  en: Flat glue traps for skirting boards and bathroom corners. Count the catch each week to see where
    they hide and whether drier air is working.
  de: 'Flache Klebefallen für Sockelleisten und Badecken. Zählen Sie den Fang jede Woche: So sehen
    Sie, wo sie sitzen und ob trockenere Luft wirkt.'
safety_notes:
  en: For indoor use only. Place where children and pets cannot touch the glue.
  de: Nur für Innenräume. So platzieren, dass Kinder und Haustiere den Leim nicht berühren.
pest_ids: [silverfish, long-tailed-silverfish, ghost-silverfish, firebrat]
variants:
  - id: silverfish-traps-3
    product_id: silverfish-traps
    size_label: {en: 3 traps, de: 3 Fallen}
    content_amount: 3
    content_unit: piece
    base_price_unit: piece
    price_cents: 699
    sale_price_cents: 549
    stock: 200
  - id: silverfish-traps-6
    product_id: silverfish-traps
    size_label: {en: 6 traps, de: 6 Fallen}
    content_amount: 6
    content_unit: piece
    base_price_unit: piece
    price_cents: 1199
    stock: 150
