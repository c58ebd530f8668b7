id: clothes-moth-wasps
position: 130
method: beneficial
name:
  en: Trichogramma for clothes moths
  de: Schlupfwespen gegen Kleidermotten
description:
  en: Cards of tiny Trichogramma wasps that destroy moth eggs and ignore people and pets. Use one
    card per shelf, and order fresh ones for six releases, three weeks apart.
  de: Kärtchen mit winzigen Schlupfwespen, die Motteneier vernichten und Menschen und Haustiere nicht
    beachten. Ein Kärtchen je Fach auslegen und für sechs Einsätze im Abstand von drei Wochen frisch
    bestellen.
safety_notes:
  en: Contains live organisms. Use on the day of delivery, and not together with insecticides or scented
    oils.
  de: Enthält lebende Organismen. Am Tag der Lieferung ausbringen und nicht zusammen mit Insektiziden
    oder Duftölen verwenden.
pest_ids: [webbing-clothes-moth]
variants:
  - id: clothes-moth-wasps-4
    product_id: clothes-moth-wasps
    size_label: {en: 4 cards, de: 4 Kärtchen}
    content_amount: 4
    content_unit: piece
    base_price_unit: piece
    price_cents: 990
    stock: 200
  - id: clothes-moth-wasps-8
    product_id: clothes-moth-wasps
    size_label: {en: 8 cards, de: 8 Kärtchen}
    content_amount: 8
    content_unit: piece
    base_price_unit: piece
    price_cents: 1690
    stock: 150
