id: cedar-repellent
position: 20
method: repellent
name:
  en: Cedar repellent
  de: Zedernöl-Spray
description:
  en: For wardrobes and drawers. The scent may discourage egg-laying on clean textiles, but it
    fades and will not end an infestation. Spray the wood, not the clothes, and renew monthly.
  de: Für Schränke und Schubladen. Der Duft kann von der Eiablage auf sauberen Textilien abhalten,
    verfliegt aber und beendet keinen Befall. Auf das Holz sprühen, nicht auf die Kleidung, und monatlich erneuern.
safety_notes:
  en: Not for homes with cats. Keep out of reach of children, and away from eyes, food and flames.
    May cause an allergic skin reaction.
  de: Nicht für Haushalte mit Katzen. Für Kinder unzugänglich aufbewahren und von Augen, Lebensmitteln
    und Flammen fernhalten. Kann allergische Hautreaktionen verursachen.
is_biocide: true
active_substances: [cedarwood oil]
pest_ids: [webbing-clothes-moth, case-bearing-clothes-moth]
variants:
  - id: cedar-repellent-100
    product_id: cedar-repellent
    size_label: {en: 100 ml, de: 100 ml}
    content_amount: 100
    content_unit: ml
    base_price_unit: 100ml
    price_cents: 599
    stock: 200
  - id: cedar-repellent-250
    product_id: cedar-repellent
    size_label: {en: 250 ml, de: 250 ml}
    content_amount: 250
    content_unit: ml
    base_price_unit: 100ml
    price_cents: 999
    stock: 150
  - id: cedar-repellent-500
    product_id: cedar-repellent
    size_label: {en: 500 ml, de: 500 ml}
    content_amount: 500
    content_unit: ml
    base_price_unit: 100ml
    price_cents: 1699
    stock: 100
