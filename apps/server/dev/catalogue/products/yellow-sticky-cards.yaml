id: yellow-sticky-cards
position: 160
method: trap
name:
  en: Yellow sticky cards
  de: Gelbtafeln
description:
  en: Push them into the soil of house plants. The colour attracts fungus gnats, thrips and winged aphids,
    and the catch shows which pot needs attention.
  de: Zum Einstecken in die Erde von Zimmerpflanzen. Die Farbe lockt Trauermücken, Thripse und geflügelte Blattläuse
    an, und der Fang zeigt, welcher Topf betroffen ist.
safety_notes:
  en: For indoor use only. Place where children and pets cannot touch the glue.
  de: Nur für Innenräume. So platzieren, dass Kinder und Haustiere den Leim nicht berühren.
pest_ids: [fungus-gnat, aphid, thrips]
variants:
  - id: yellow-sticky-cards-10
    product_id: yellow-sticky-cards
    size_label: {en: 10 cards, de: 10 Tafeln}
    content_amount: 10
    content_unit: piece
    base_price_unit: piece
    price_cents: 449
    stock: 200
  - id: yellow-sticky-cards-30
    product_id: yellow-sticky-cards
    size_label: {en: 30 cards, de: 30 Tafeln}
    content_amount: 30
    content_unit: piece
    base_price_unit: piece
    price_cents: 999
    stock: 150
