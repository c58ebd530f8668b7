id: hygrometer
position: 80
method: monitoring
name:
  en: Hygrometer
  de: Hygrometer
description:
  en: Shows humidity and temperature at a glance. Silverfish, booklice and mites need damp air, so
    it tells you when to heat and air the room. Battery included.
  de: Zeigt Luftfeuchte und Temperatur auf einen Blick. Silberfischchen, Staubläuse und Milben brauchen
    feuchte Luft. So wissen Sie, wann Heizen und Lüften nötig ist. Mit Batterie.
safety_notes:
  en: Contains a button cell. Keep it away from children, and call the emergency number at
    once if it is swallowed.
  de: Enthält eine Knopfzelle. Von Kindern fernhalten und bei Verschlucken sofort den Notruf
    wählen.
pest_ids: [silverfish, ghost-silverfish, booklouse, flour-mite, house-dust-mite, brown-house-moth]
variants:
  - id: hygrometer-1
    product_id: hygrometer
    size_label: {en: 1 piece, de: 1 Stück}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 1290
    sale_price_cents: 990
    earlier_price_cents: 1090
    stock: 200
  - id: hygrometer-3
    product_id: hygrometer
    size_label: {en: 3 pieces, de: 3 Stück}
    content_amount: 3
    content_unit: piece
    base_price_unit: piece
    price_cents: 2990
    stock: 150
