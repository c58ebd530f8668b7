id: mattress-encasement
position: 110
method: exclusion
name:
  en: Mattress encasement
  de: Matratzen-Encasing
description:
  en: A tightly woven cover with a locking zip. It encloses the whole mattress, keeps mite allergens
    in and leaves bed bugs no seams to hide in. It supports professional treatment and does not replace
    it.
  de: Ein dicht gewebter Bezug mit gesichertem Reißverschluss. Er umschließt die ganze Matratze, hält
    Milbenallergene zurück und nimmt Bettwanzen die Verstecke. Er ergänzt eine professionelle Bekämpfung
    und ersetzt sie nicht.
pest_ids: [bed-bug, house-dust-mite]
variants:
  - id: mattress-encasement-90
    product_id: mattress-encasement
    size_label: {en: 90 × 200 cm, de: 90 × 200 cm}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 3800
    stock: 200
  - id: mattress-encasement-140
    product_id: mattress-encasement
    size_label: {en: 140 × 200 cm, de: 140 × 200 cm}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 4900
    stock: 150
  - id: mattress-encasement-180
    product_id: mattress-encasement
    size_label: {en: 180 × 200 cm, de: 180 × 200 cm}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 5900
    stock: 0
