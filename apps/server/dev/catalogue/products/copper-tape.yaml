id: copper-tape
position: 230
method: deterrent
name:
  en: Copper tape
  de: Kupferband
description:
  en: Self-adhesive tape, 5 cm wide, for pots and raised beds. Many slugs turn back at it. It works
    best when kept clean and when no leaf bridges it.
  de: Selbstklebendes Band, 5 cm breit, für Töpfe und Hochbeete. Viele Nacktschnecken kehren davor
    um. Es wirkt am besten, wenn es sauber bleibt und kein Blatt eine Brücke bildet.
pest_ids: [spanish-slug]
variants:
  - id: copper-tape-5
    product_id: copper-tape
    size_label: {en: 5 m, de: 5 m}
    content_amount: 5
    content_unit: m
    base_price_unit: 1m
    price_cents: 1290
    stock: 200
  - id: copper-tape-10
    product_id: copper-tape
    size_label: {en: 10 m, de: 10 m}
    content_amount: 10
    content_unit: m
    base_price_unit: 1m
    price_cents: 2190
    stock: 150
