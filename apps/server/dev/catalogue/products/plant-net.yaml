id: plant-net
position: 350
method: exclusion
name:
  en: Plant protection net
  de: Kulturschutznetz
description:
  en: A fine net, 2 m wide, that stops moths and bugs from laying eggs. Pick off any that are there
    first, and pin the edges down so that birds and hedgehogs cannot get caught.
  de: Ein feines Netz, 2 m breit, das Falter und Wanzen an der Eiablage hindert. Vorher absammeln
    und die Ränder straff befestigen, damit sich Vögel und Igel nicht verfangen.
pest_ids: [box-tree-moth, green-shieldbug, brown-marmorated-stink-bug]
variants:
  - id: plant-net-5
    product_id: plant-net
    size_label: {en: 5 m, de: 5 m}
    content_amount: 5
    content_unit: m
    base_price_unit: 1m
    price_cents: 1490
    stock: 200
  - id: plant-net-10
    product_id: plant-net
    size_label: {en: 10 m, de: 10 m}
    content_amount: 10
    content_unit: m
    base_price_unit: 1m
    price_cents: 2490
    stock: 150
