id: ant-repellent
position: 60
method: repellent
name:
  en: Lavender ant barrier
  de: Lavendel-Ameisenbarriere
description:
  en: A scent barrier for thresholds and window sills. Wash off the trail first, then apply a thin
    line where the ants come in. It diverts them and leaves the nest as it is.
    Do not use it on tiny amber ants, which may be pharaoh ants and would spread.
  de: Eine Duftbarriere für Schwellen und Fensterbänke. Erst die Spur abwaschen, dann an der Eintrittsstelle
    dünn auftragen. Sie lenkt die Ameisen um und lässt das Nest bestehen.
    Nicht bei winzigen gelben Ameisen anwenden, denn Pharaoameisen breiten sich dadurch aus.
safety_notes:
  en: Not for homes with cats. Keep out of reach of children, and away from eyes, food and flames.
    May cause an allergic skin reaction.
  de: Nicht für Haushalte mit Katzen. Für Kinder unzugänglich aufbewahren und von Augen, Lebensmitteln
    und Flammen fernhalten. Kann allergische Hautreaktionen verursachen.
is_biocide: true
active_substances: [lavender oil]
pest_ids: [black-garden-ant, pavement-ant]
variants:
  - id: ant-repellent-100
    product_id: ant-repellent
    size_label: {en: 100 ml, de: 100 ml}
    content_amount: 100
    content_unit: ml
    base_price_unit: 100ml
    price_cents: 649
    stock: 200
  - id: ant-repellent-300
    product_id: ant-repellent
    size_label: {en: 300 ml, de: 300 ml}
    content_amount: 300
    content_unit: ml
    base_price_unit: 100ml
    price_cents: 1290
    stock: 150
