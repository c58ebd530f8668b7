id: bed-net
position: 240
method: exclusion
name:
  en: Mosquito net
  de: Moskitonetz
description:
  en: An untreated net that hangs from one hook. Tuck it under the mattress and sleep without bites,
    sprays or plug-ins.
  de: Ein unbehandeltes Netz für einen Haken. Unter die Matratze stecken und ohne Stiche, Sprays oder
    Stecker schlafen.
safety_notes:
  en: Keep away from flames. Hang it out of reach of babies, who could become entangled.
  de: Von Flammen fernhalten. Außer Reichweite von Babys aufhängen, da sie sich verfangen können.
pest_ids: [house-mosquito, banded-mosquito]
variants:
  - id: bed-net-single
    product_id: bed-net
    size_label: {en: Single bed, de: Einzelbett}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 1990
    stock: 200
  - id: bed-net-double
    product_id: bed-net
    size_label: {en: Double bed, de: Doppelbett}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 2790
    stock: 150
