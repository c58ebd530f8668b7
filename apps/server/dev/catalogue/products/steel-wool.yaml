id: steel-wool
position: 210
method: exclusion
name:
  en: Stainless steel wool
  de: Edelstahlwolle
description:
  en: Rust-free filling for gaps around pipes and cables. Mice gnaw through foam but not through steel.
    Pack it tightly and cover it with sealant.
  de: Rostfreie Füllung für Spalten an Rohren und Kabeln. Mäuse nagen sich durch Bauschaum, aber nicht
    durch Stahl. Fest stopfen und mit Dichtstoff abdecken.
safety_notes:
  en: Before closing an opening, make sure that no animal is inside. Never block an occupied nest
    or roost. Keep it away from electrical contacts.
  de: Prüfen Sie vor dem Verschließen, dass kein Tier dahinter ist. Bewohnte Nester und Quartiere
    nie verschließen. Von elektrischen Kontakten fernhalten.
pest_ids: [house-mouse, wood-mouse, bank-vole]
variants:
  - id: steel-wool-100
    product_id: steel-wool
    size_label: {en: 100 g, de: 100 g}
    content_amount: 100
    content_unit: g
    base_price_unit: 100g
    price_cents: 749
    stock: 200
  - id: steel-wool-300
    product_id: steel-wool
    size_label: {en: 300 g, de: 300 g}
    content_amount: 300
    content_unit: g
    base_price_unit: 100g
    price_cents: 1690
    stock: 150
