id: flea-comb
position: 270
method: monitoring
name:
  en: Flea comb
  de: Flohkamm
description:
  en: 'Close, rounded steel teeth lift fleas and their dirt out of the fur. Comb over damp white paper:
    specks that turn red mean fleas. Your vet provides the treatment.'
  de: 'Enge, abgerundete Stahlzinken holen Flöhe und Flohkot aus dem Fell. Über feuchtem weißem Papier
    kämmen: Rote Flecken bedeuten Flöhe. Die Behandlung gibt es in der Tierarztpraxis.'
pest_ids: [cat-flea]
variants:
  - id: flea-comb-1
    product_id: flea-comb
    size_label: {en: 1 piece, de: 1 Stück}
    content_amount: 1
    content_unit: piece
    base_price_unit: piece
    price_cents: 599
    stock: 200
