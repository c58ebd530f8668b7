id: cockroach-monitors
position: 150
method: monitoring
name:
  en: Cockroach monitors
  de: Schaben-Klebefallen
description:
  en: Covered glue traps for under the sink and behind the fridge. They show where cockroaches live
    and keep a specimen for the pest controller. They do not clear an infestation.
  de: Abgedeckte Klebefallen für unter die Spüle und hinter den Kühlschrank. Sie zeigen, wo Schaben
    leben, und sichern ein Tier für den Fachbetrieb. Einen Befall beseitigen sie nicht.
safety_notes:
  en: For indoor use only. Place where children and pets cannot touch the glue.
  de: Nur für Innenräume. So platzieren, dass Kinder und Haustiere den Leim nicht berühren.
pest_ids: [german-cockroach, oriental-cockroach, american-cockroach, brown-banded-cockroach, house-cricket]
variants:
  - id: cockroach-monitors-5
    product_id: cockroach-monitors
    size_label: {en: 5 traps, de: 5 Fallen}
    content_amount: 5
    content_unit: piece
    base_price_unit: piece
    price_cents: 899
    stock: 200
  - id: cockroach-monitors-10
    product_id: cockroach-monitors
    size_label: {en: 10 traps, de: 10 Fallen}
    content_amount: 10
    content_unit: piece
    base_price_unit: piece
    price_cents: 1490
    stock: 150
