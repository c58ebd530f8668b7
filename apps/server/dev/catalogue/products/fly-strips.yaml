id: fly-strips
position: 290
method: trap
name:
  en: Window fly strips
  de: Fenster-Fliegenstreifen
description:
  en: Clear glue strips for the corner of a window pane, where flies gather. They catch stragglers
    while you remove the breeding place.
  de: Durchsichtige Klebestreifen für die Ecke der Fensterscheibe, wo sich Fliegen sammeln. Sie fangen
    Nachzügler, während Sie die Brutstätte beseitigen.
safety_notes:
  en: For indoor use only. Place where children and pets cannot touch the glue.
  de: Nur für Innenräume. So platzieren, dass Kinder und Haustiere den Leim nicht berühren.
pest_ids: [house-fly, blow-fly, cluster-fly]
variants:
  - id: fly-strips-6
    product_id: fly-strips
    size_label: {en: 6 strips, de: 6 Streifen}
    content_amount: 6
    content_unit: piece
    base_price_unit: piece
    price_cents: 399
    stock: 200
  - id: fly-strips-18
    product_id: fly-strips
    size_label: {en: 18 strips, de: 18 Streifen}
    content_amount: 18
    content_unit: piece
    base_price_unit: piece
    price_cents: 899
    stock: 150
