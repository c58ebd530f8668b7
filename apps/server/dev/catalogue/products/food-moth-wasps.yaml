id: food-moth-wasps
position: 70
method: beneficial
name:
  en: Trichogramma for food moths
  de: Schlupfwespen gegen Lebensmittelmotten
description:
  en: Cards of Trichogramma wasps, each 0.4 mm long, that destroy moth eggs and vanish when none are
    left. Use one card per shelf, and order fresh ones for three releases, three weeks apart.
  de: Kärtchen mit 0,4 mm kleinen Schlupfwespen, die Motteneier vernichten und danach verschwinden.
    Ein Kärtchen je Fach auslegen und für drei Einsätze im Abstand von drei Wochen frisch bestellen.
safety_notes:
  en: Contains live organisms. Use on the day of delivery, and not together with insecticides or scented
    oils.
  de: Enthält lebende Organismen. Am Tag der Lieferung ausbringen und nicht zusammen mit Insektiziden
    oder Duftölen verwenden.
pest_ids: [indian-meal-moth, mediterranean-flour-moth]
variants:
  - id: food-moth-wasps-4
    product_id: food-moth-wasps
    size_label: {en: 4 cards, de: 4 Kärtchen}
    content_amount: 4
    content_unit: piece
    base_price_unit: piece
    price_cents: 990
    stock: 200
  - id: food-moth-wasps-8
    product_id: food-moth-wasps
    size_label: {en: 8 cards, de: 8 Kärtchen}
    content_amount: 8
    content_unit: piece
    base_price_unit: piece
    price_cents: 1690
    stock: 150
