id: window-screen
position: 50
method: exclusion
name:
  en: Window screen
  de: Fliegengitter
description:
  en: Fine mesh that you cut to size and fix with hook tape, without drilling. It keeps flying insects
    out while the window is open and comes off for washing.
  de: Feines Gewebe zum Zuschneiden, das ohne Bohren mit Klettband hält. Es hält fliegende Insekten
    bei offenem Fenster draußen und lässt sich zum Waschen abnehmen.
pest_ids: [house-mosquito, tiger-mosquito, banded-mosquito, house-fly, blow-fly, common-wasp,
  asian-hornet, boxelder-bug, brown-marmorated-stink-bug, harlequin-ladybird, cluster-fly,
  green-shieldbug, varied-carpet-beetle, fur-beetle, berlin-beetle, larder-beetle]
variants:
  - id: window-screen-100
    product_id: window-screen
    size_label: {en: 100 × 100 cm, de: 100 × 100 cm}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 699
    stock: 200
  - id: window-screen-130
    product_id: window-screen
    size_label: {en: 130 × 150 cm, de: 130 × 150 cm}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 999
    sale_price_cents: 799
    stock: 150
  - id: window-screen-150
    product_id: window-screen
    size_label: {en: 150 × 180 cm, de: 150 × 180 cm}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 1299
    stock: 100
