id: food-moth-traps
position: 100
method: monitoring
name:
  en: Food moth traps
  de: Lebensmittelmottenfallen
description:
  en: Pheromone traps that show which cupboard the moths come from and when they are gone. They catch
    only males. Use one per room, with the window closed.
  de: Pheromonfallen, die zeigen, aus welchem Schrank die Motten kommen und wann sie weg sind. Sie
    fangen nur Männchen. Eine Falle je Raum bei geschlossenem Fenster verwenden.
safety_notes:
  en: For indoor use only. Place where children and pets cannot touch the glue.
  de: Nur für Innenräume. So platzieren, dass Kinder und Haustiere den Leim nicht berühren.
pest_ids: [indian-meal-moth, mediterranean-flour-moth]
variants:
  - id: food-moth-traps-2
    product_id: food-moth-traps
    size_label: {en: 2 traps, de: 2 Fallen}
    content_amount: 2
    content_unit: piece
    base_price_unit: piece
    price_cents: 599
    stock: 200
  - id: food-moth-traps-6
    product_id: food-moth-traps
    size_label: {en: 6 traps, de: 6 Fallen}
    content_amount: 6
    content_unit: piece
    base_price_unit: piece
    price_cents: 1490
    stock: 150
