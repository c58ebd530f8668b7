id: storage-jars
position: 30
method: exclusion
name:
  en: Airtight storage jars
  de: Dichte Vorratsgläser
description:
  en: One-litre glass jars with a clip lid and rubber seal. Larvae chew through paper and foil, but
    not glass, so one infested packet cannot spoil the rest.
  de: Ein-Liter-Gläser mit Bügelverschluss und Gummiring. Larven fressen sich durch Papier und Folie,
    aber nicht durch Glas. So verdirbt eine befallene Packung nicht den Rest.
pest_ids: [indian-meal-moth, mediterranean-flour-moth, bean-weevil, biscuit-beetle, cigarette-beetle,
  flour-beetle, grain-weevil, larder-beetle, mealworm-beetle, saw-toothed-grain-beetle, spider-beetle,
  flour-mite, black-garden-ant, pavement-ant, pharaoh-ant, german-cockroach, oriental-cockroach, american-cockroach,
  brown-banded-cockroach, house-mouse, booklouse]
variants:
  - id: storage-jars-1
    product_id: storage-jars
    size_label: {en: 1 jar, de: 1 Glas}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 749
    stock: 200
  - id: storage-jars-3
    product_id: storage-jars
    size_label: {en: 3 jars, de: 3 Gläser}
    content_amount: 3
    content_unit: piece
    base_price_unit: piece
    price_cents: 1900
    stock: 150
  - id: storage-jars-6
    product_id: storage-jars
    size_label: {en: 6 jars, de: 6 Gläser}
    content_amount: 6
    content_unit: piece
    base_price_unit: piece
    price_cents: 3490
    stock: 100
