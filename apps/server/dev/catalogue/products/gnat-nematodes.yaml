id: gnat-nematodes
position: 200
method: beneficial
name:
  en: Nematodes for fungus gnats
  de: Nematoden gegen Trauermücken
description:
  en: Steinernema feltiae, to stir into water and pour on every pot. They seek out the larvae in the
    soil. Keep the soil moist and above 12 °C for four weeks.
  de: Steinernema feltiae zum Einrühren und Gießen in jeden Topf. Sie suchen die Larven in der Erde
    auf. Die Erde vier Wochen feucht und über 12 °C halten.
safety_notes:
  en: Contains live organisms. Use on the day of delivery, and not together with insecticides or scented
    oils.
  de: Enthält lebende Organismen. Am Tag der Lieferung ausbringen und nicht zusammen mit Insektiziden
    oder Duftölen verwenden.
pest_ids: [fungus-gnat]
variants:
  - id: gnat-nematodes-15
    product_id: gnat-nematodes
    size_label: {en: For 15 pots, de: Für 15 Töpfe}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 990
    stock: 200
  - id: gnat-nematodes-50
    product_id: gnat-nematodes
    size_label: {en: For 50 pots, de: Für 50 Töpfe}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 1690
    stock: 150
