id: door-brush-seal
position: 300
method: exclusion
name:
  en: Door brush seal
  de: Türbürstendichtung
description:
  en: An aluminium rail with dense bristles that closes gaps of up to 2 cm under a door. Cut it to
    length and screw it on.
  de: Eine Aluminiumschiene mit dichten Borsten, die Spalten bis 2 cm unter der Tür schließt. Zuschneiden
    und anschrauben.
pest_ids: [house-mouse, wood-mouse, oriental-cockroach, american-cockroach, house-cricket, black-widow,
  brown-recluse]
variants:
  - id: door-brush-seal-1
    product_id: door-brush-seal
    size_label: {en: 1 m, de: 1 m}
    content_amount: 1
    content_unit: m
    base_price_unit: 1m
    price_cents: 899
    stock: 200
