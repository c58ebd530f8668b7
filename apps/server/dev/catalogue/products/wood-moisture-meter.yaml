id: wood-moisture-meter
position: 310
method: monitoring
name:
  en: Wood moisture meter
  de: Holzfeuchtemessgerät
description:
  en: Press the two pins into the timber to find the damp spots that wood pests favour. Readings above
    15% call for a search for the leak. It does not replace a survey.
  de: Die zwei Spitzen ins Holz drücken und die feuchten Stellen finden, die Holzschädlinge bevorzugen.
    Bei über 15 % sollten Sie die Ursache suchen. Es ersetzt kein Gutachten.
safety_notes:
  en: Sharp pins. Refit the cap after use.
  de: Scharfe Spitzen. Nach Gebrauch die Kappe aufsetzen.
pest_ids: [common-furniture-beetle, deathwatch-beetle, house-longhorn, carpenter-ant,
  brown-tree-ant, subterranean-termite]
variants:
  - id: wood-moisture-meter-1
    product_id: wood-moisture-meter
    size_label: {en: 1 piece, de: 1 Stück}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 2490
    stock: 200
