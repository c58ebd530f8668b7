id: bed-bug-interceptors
position: 180
method: monitoring
name:
  en: Bed bug interceptors
  de: Bettwanzen-Barrierefallen
description:
  en: Cups that go under the legs of the bed. Bugs climb in and cannot climb out, which confirms a
    suspicion and shows whether treatment has worked.
  de: Schalen für unter die Bettfüße. Wanzen klettern hinein, aber nicht wieder heraus. Das bestätigt
    einen Verdacht und zeigt, ob die Bekämpfung gewirkt hat.
pest_ids: [bed-bug, bat-bug]
variants:
  - id: bed-bug-interceptors-4
    product_id: bed-bug-interceptors
    size_label: {en: 4 cups, de: 4 Schalen}
    content_amount: 4
    content_unit: piece
    base_price_unit: piece
    price_cents: 1690
    stock: 200
  - id: bed-bug-interceptors-8
    product_id: bed-bug-interceptors
    size_label: {en: 8 cups, de: 8 Schalen}
    content_amount: 8
    content_unit: piece
    base_price_unit: piece
    price_cents: 2990
    stock: 150
