id: garment-bags
position: 140
method: exclusion
name:
  en: Zipped garment bags
  de: Kleiderschutzhüllen
description:
  en: Closely woven bags, 60 × 100 cm, without a gap at the hanger. Wash or freeze wool and silk first,
    then store them out of reach of moths and beetles.
  de: Dicht gewebte Hüllen, 60 × 100 cm, ohne Lücke am Bügel. Wolle und Seide erst waschen oder einfrieren
    und dann sicher vor Motten und Käfern lagern.
pest_ids: [webbing-clothes-moth, case-bearing-clothes-moth, varied-carpet-beetle, fur-beetle, berlin-beetle,
  brown-house-moth]
variants:
  - id: garment-bags-2
    product_id: garment-bags
    size_label: {en: 2 bags, de: 2 Hüllen}
    content_amount: 2
    content_unit: piece
    base_price_unit: piece
    price_cents: 1190
    stock: 200
  - id: garment-bags-5
    product_id: garment-bags
    size_label: {en: 5 bags, de: 5 Hüllen}
    content_amount: 5
    content_unit: piece
    base_price_unit: piece
    price_cents: 2490
    sale_price_cents: 1990
    stock: 150
