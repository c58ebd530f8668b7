id: freezer-bags
position: 400
method: care
name:
  en: Large zip bags
  de: Große Zip-Beutel
description:
  en: Strong 20-litre bags for freezing or isolating textiles, toys, food and small wooden things.
    Your plan says for how long.
  de: Reißfeste 20-Liter-Beutel zum Einfrieren oder Isolieren von Textilien, Spielzeug, Vorräten und
    kleinen Holzsachen. Wie lange, steht in Ihrem Plan.
safety_notes:
  en: Risk of suffocation. Keep away from babies and children.
  de: Erstickungsgefahr. Von Babys und Kindern fernhalten.
pest_ids: [webbing-clothes-moth, case-bearing-clothes-moth, varied-carpet-beetle, fur-beetle, berlin-beetle,
  brown-house-moth, powderpost-beetle, drywood-termite, scabies-mite, head-louse, bean-weevil, grain-weevil]
variants:
  - id: freezer-bags-5
    product_id: freezer-bags
    size_label: {en: 5 bags, de: 5 Beutel}
    content_amount: 5
    content_unit: piece
    base_price_unit: piece
    price_cents: 699
    stock: 200
  - id: freezer-bags-15
    product_id: freezer-bags
    size_label: {en: 15 bags, de: 15 Beutel}
    content_amount: 15
    content_unit: piece
    base_price_unit: piece
    price_cents: 1590
    stock: 150
