id: ledge-spiral
position: 370
method: deterrent
name:
  en: Ledge spiral
  de: Taubenspirale
description:
  en: A stainless coil without spikes that stops pigeons from landing on sills and railings. Fit it
    only where no bird is nesting.
  de: Eine Edelstahlspirale ohne Spitzen, die Tauben am Landen auf Simsen und Geländern hindert. Nur
    anbringen, wo kein Vogel brütet.
pest_ids: [feral-pigeon]
variants:
  - id: ledge-spiral-2
    product_id: ledge-spiral
    size_label: {en: 2 m, de: 2 m}
    content_amount: 2
    content_unit: m
    base_price_unit: 1m
    price_cents: 1490
    stock: 200
  - id: ledge-spiral-5
    product_id: ledge-spiral
    size_label: {en: 5 m, de: 5 m}
    content_amount: 5
    content_unit: m
    base_price_unit: 1m
    price_cents: 2990
    stock: 150
