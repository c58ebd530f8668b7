id: mouse-trap-box
position: 90
method: snap_trap
name:
  en: Enclosed mouse trap
  de: Mausefalle in der Box
description:
  en: A snap trap in a lockable box that keeps fingers and paws out. Set it along a wall, indoors,
    and check it daily. For house mice only.
  de: Eine Schlagfalle in einer abschließbaren Box, die Finger und Pfoten fernhält. Im Haus an einer
    Wand aufstellen und täglich kontrollieren. Nur für Hausmäuse.
safety_notes:
  en: Strong spring. Wear gloves. Do not use against wood mice, shrews or dormice, which are protected
    in Germany.
  de: Starke Feder. Handschuhe tragen. Nicht gegen die in Deutschland geschützten
    Waldmäuse, Spitzmäuse oder Bilche
    einsetzen.
pest_ids: [house-mouse]
variants:
  - id: mouse-trap-box-2
    product_id: mouse-trap-box
    size_label: {en: 2 traps, de: 2 Fallen}
    content_amount: 2
    content_unit: piece
    base_price_unit: piece
    price_cents: 1490
    stock: 200
  - id: mouse-trap-box-4
    product_id: mouse-trap-box
    size_label: {en: 4 traps, de: 4 Fallen}
    content_amount: 4
    content_unit: piece
    base_price_unit: piece
    price_cents: 2690
    stock: 150
