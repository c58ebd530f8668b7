id: tick-remover
position: 190
method: care
name:
  en: Tick tweezers
  de: Zeckenpinzette
description:
  en: Stainless steel with fine, curved tips that grip even a nymph close to the skin. Pull slowly
    and straight. Suitable for people and pets.
  de: Edelstahl mit feinen, gebogenen Spitzen, die selbst Nymphen hautnah fassen. Langsam und gerade
    herausziehen. Für Menschen und Haustiere geeignet.
pest_ids: [castor-bean-tick, meadow-tick, brown-dog-tick, pigeon-tick]
variants:
  - id: tick-remover-1
    product_id: tick-remover
    size_label: {en: 1 piece, de: 1 Stück}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 699
    stock: 200
