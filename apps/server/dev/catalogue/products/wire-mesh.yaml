id: wire-mesh
position: 220
method: exclusion
name:
  en: Wire mesh
  de: Drahtgitter
description:
  en: Galvanised 5 mm mesh, 50 cm wide, for vents, light wells and holes under the eaves. Fit it only
    once the animal has left, and not while it may have young inside.
    For martens and raccoons, that rules out March to August.
  de: Verzinktes 5-mm-Gitter, 50 cm breit, für Lüftungen, Lichtschächte und Löcher an der Traufe.
    Erst anbringen, wenn das Tier fort ist, und nicht, solange Junge im Versteck sein können.
    Bei Marder und Waschbär deshalb nie von März bis August anbringen.
safety_notes:
  en: Before closing an opening, make sure that no animal is inside. Never block an occupied nest
    or roost.
  de: Prüfen Sie vor dem Verschließen, dass kein Tier dahinter ist. Bewohnte Nester und Quartiere
    nie verschließen.
pest_ids: [brown-rat, black-rat, house-mouse, wood-mouse, bank-vole, stone-marten, edible-dormouse,
  raccoon]
variants:
  - id: wire-mesh-2
    product_id: wire-mesh
    size_label: {en: 2 m, de: 2 m}
    content_amount: 2
    content_unit: m
    base_price_unit: 1m
    price_cents: 1290
    stock: 200
  - id: wire-mesh-5
    product_id: wire-mesh
    size_label: {en: 5 m, de: 5 m}
    content_amount: 5
    content_unit: m
    base_price_unit: 1m
    price_cents: 2590
    stock: 150
