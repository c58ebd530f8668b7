id: fruit-fly-trap
position: 170
method: trap
name:
  en: Fruit fly trap
  de: Fruchtfliegenfalle
description:
  en: A glass trap with a funnel lid, sold empty. Fill it with vinegar and a drop of washing-up liquid
    to catch the last flies once the source is gone.
  de: Eine Glasfalle mit Trichterdeckel, leer geliefert. Mit Essig und einem Tropfen Spülmittel gefüllt
    fängt sie die letzten Fliegen, wenn die Quelle beseitigt ist.
pest_ids: [fruit-fly]
variants:
  - id: fruit-fly-trap-1
    product_id: fruit-fly-trap
    size_label: {en: 1 piece, de: 1 Stück}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 699
    sale_price_cents: 549
    stock: 200
  - id: fruit-fly-trap-2
    product_id: fruit-fly-trap
    size_label: {en: 2 pieces, de: 2 Stück}
    content_amount: 2
    content_unit: piece
    base_price_unit: piece
    price_cents: 1190
    stock: 150
