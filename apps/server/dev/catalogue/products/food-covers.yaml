id: food-covers
position: 390
method: exclusion
name:
  en: Mesh food covers
  de: Abdeckhauben
description:
  en: Folding covers, 35 cm wide, for cake, fruit and meat. Wasps that find nothing to eat do not
    bring others to the table.
  de: Faltbare Hauben, 35 cm breit, für Kuchen, Obst und Fleisch. Wespen, die nichts finden, holen
    keine weiteren an den Tisch.
pest_ids: [common-wasp, house-fly, blow-fly, fruit-fly]
variants:
  - id: food-covers-2
    product_id: food-covers
    size_label: {en: 2 covers, de: 2 Hauben}
    content_amount: 2
    content_unit: piece
    base_price_unit: piece
    price_cents: 899
    stock: 200
  - id: food-covers-4
    product_id: food-covers
    size_label: {en: 4 covers, de: 4 Hauben}
    content_amount: 4
    content_unit: piece
    base_price_unit: piece
    price_cents: 1490
    stock: 150
