id: predatory-mites
position: 330
method: beneficial
name:
  en: Predatory mites
  de: Raubmilben
description:
  en: Sachets to hang on house plants, from which the mites emerge over four weeks. Amblyseius
    californicus feeds on spider mites and A. cucumeris on young thrips. They need warm, fairly moist air.
  de: Tütchen zum Einhängen in Zimmerpflanzen, aus denen die Raubmilben vier Wochen lang auswandern.
    Amblyseius californicus frisst Spinnmilben, A. cucumeris junge Thripse.
    Sie brauchen warme, eher feuchte Luft.
safety_notes:
  en: Contains live organisms. Use on the day of delivery, and not together with insecticides or scented
    oils.
  de: Enthält lebende Organismen. Am Tag der Lieferung ausbringen und nicht zusammen mit Insektiziden
    oder Duftölen verwenden.
pest_ids: [spider-mite, thrips]
variants:
  - id: predatory-mites-5
    product_id: predatory-mites
    size_label: {en: 5 sachets, de: 5 Tütchen}
    content_amount: 5
    content_unit: piece
    base_price_unit: piece
    price_cents: 1090
    stock: 200
  - id: predatory-mites-10
    product_id: predatory-mites
    size_label: {en: 10 sachets, de: 10 Tütchen}
    content_amount: 10
    content_unit: piece
    base_price_unit: piece
    price_cents: 1790
    stock: 150
