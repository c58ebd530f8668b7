id: lacewing-larvae
position: 320
method: beneficial
name:
  en: Lacewing larvae
  de: Florfliegenlarven
description:
  en: Chrysoperla carnea larvae eat aphids, thrips and young mealybugs for about two weeks. Tap them
    on to the affected leaves, indoors or in a greenhouse.
  de: Die Larven von Chrysoperla carnea fressen etwa zwei Wochen lang Blattläuse, Thripse und junge
    Wollläuse. Im Zimmer oder Gewächshaus auf die befallenen Blätter klopfen.
safety_notes:
  en: Contains live organisms. Use on the day of delivery, and not together with insecticides or scented
    oils.
  de: Enthält lebende Organismen. Am Tag der Lieferung ausbringen und nicht zusammen mit Insektiziden
    oder Duftölen verwenden.
pest_ids: [aphid, thrips, mealybug]
variants:
  - id: lacewing-larvae-10
    product_id: lacewing-larvae
    size_label: {en: For 10 m², de: Für 10 m²}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 1390
    stock: 200
  - id: lacewing-larvae-30
    product_id: lacewing-larvae
    size_label: {en: For 30 m², de: Für 30 m²}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 2690
    stock: 150
