id: bag-clip
position: 410
method: exclusion
name:
  en: Bag clip
  de: Beutelclip
description:
  en: An 11 cm clip that closes opened bags of sugar, cereal and pet food against ants. For moths
    and beetles, which chew through bags, use jars.
  de: Ein 11-cm-Clip, der angebrochene Tüten mit Zucker, Müsli und Tierfutter vor Ameisen verschließt.
    Gegen Motten und Käfer, die sich durch Tüten fressen, helfen Gläser.
pest_ids: [black-garden-ant, pavement-ant]
variants:
  - id: bag-clip-1
    product_id: bag-clip
    size_label: {en: 1 piece, de: 1 Stück}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 100
    stock: 500
  - id: bag-clip-10
    product_id: bag-clip
    size_label: {en: 10 pieces, de: 10 Stück}
    content_amount: 10
    content_unit: piece
    base_price_unit: piece
    price_cents: 699
    stock: 150
