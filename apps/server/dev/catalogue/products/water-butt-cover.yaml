id: water-butt-cover
position: 380
method: exclusion
name:
  en: Water butt cover
  de: Regentonnennetz
description:
  en: A fine net with a drawstring. Rain runs in, but mosquitoes cannot reach the water to lay their
    eggs.
  de: Ein feines Netz mit Zugband. Regen läuft hinein, aber Mücken kommen zur Eiablage nicht ans Wasser.
pest_ids: [house-mosquito, tiger-mosquito, banded-mosquito]
variants:
  - id: water-butt-cover-80
    product_id: water-butt-cover
    size_label: {en: Ø 80 cm, de: Ø 80 cm}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 699
    stock: 200
  - id: water-butt-cover-120
    product_id: water-butt-cover
    size_label: {en: Ø 120 cm, de: Ø 120 cm}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 899
    stock: 150
