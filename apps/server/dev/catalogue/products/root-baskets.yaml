id: root-baskets
position: 360
method: exclusion
name:
  en: Root baskets
  de: Wühlmauskörbe
description:
  en: Wire baskets, 30 cm across, that go into the planting hole. They protect roots and bulbs from
    voles for years and do no harm to moles.
  de: Drahtkörbe mit 30 cm Durchmesser für das Pflanzloch. Sie schützen Wurzeln und Zwiebeln jahrelang
    vor Wühlmäusen und schaden Maulwürfen nicht.
pest_ids: [water-vole]
variants:
  - id: root-baskets-3
    product_id: root-baskets
    size_label: {en: 3 baskets, de: 3 Körbe}
    content_amount: 3
    content_unit: piece
    base_price_unit: piece
    price_cents: 1790
    stock: 200
