id: grub-nematodes
position: 340
method: beneficial
name:
  en: Nematodes for grubs
  de: Nematoden gegen Käferlarven
description:
  en: Heterorhabditis bacteriophora, watered into soil above 12 °C. They work well on vine weevil
    and young garden chafer grubs, but poorly on cockchafers.
  de: Heterorhabditis bacteriophora zum Gießen bei über 12 °C Bodentemperatur. Sie wirken gut gegen
    Larven von Dickmaulrüssler und Gartenlaubkäfer, aber kaum gegen Maikäfer.
safety_notes:
  en: Contains live organisms. Use on the day of delivery, and not together with insecticides or scented oils.
    Do not use on compost, on rotten wood or on grubs that crawl on their backs. Rose chafers,
    rhinoceros beetles and stag beetles are protected in Germany.
  de: Enthält lebende Organismen. Am Tag der Lieferung ausbringen und nicht zusammen mit Insektiziden
    oder Duftölen verwenden.
    Nicht im Kompost, an morschem Holz oder bei Larven einsetzen, die auf dem Rücken kriechen.
    Rosen-, Nashorn- und Hirschkäfer sind in Deutschland geschützt.
pest_ids: [vine-weevil, cockchafer-grub]
variants:
  - id: grub-nematodes-10
    product_id: grub-nematodes
    size_label: {en: For 10 m², de: Für 10 m²}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 1290
    stock: 200
  - id: grub-nematodes-50
    product_id: grub-nematodes
    size_label: {en: For 50 m², de: Für 50 m²}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 2990
    stock: 150
