id: drain-brush
position: 280
method: care
name:
  en: Drain brush
  de: Abflussbürste
description:
  en: A flexible brush, 70 cm long, that scrubs away the slime in which fly larvae live. Use it on
    the drain and the overflow, then rinse with hot water.
  de: Eine biegsame Bürste, 70 cm lang, die den Belag entfernt, in dem Fliegenlarven leben. Abfluss
    und Überlauf ausbürsten und heiß nachspülen.
pest_ids: [drain-fly, scuttle-fly, fruit-fly]
variants:
  - id: drain-brush-1
    product_id: drain-brush
    size_label: {en: 1 piece, de: 1 Stück}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 549
    stock: 200
