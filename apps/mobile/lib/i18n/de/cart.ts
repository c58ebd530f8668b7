import type { cart as english } from '../en/cart';

export const cart: typeof english = {
  empty: {
    title: 'Ihr Warenkorb ist leer',
    message: 'Fallen, Gitter und Vorratsgläser finden Sie im Shop.',
    action: 'Zum Shop',
  },
  toFreeShipping: 'Noch {{amount}} bis zum Gratisversand',
  freeShipping: 'Der Versand ist kostenlos',
  priceChanged: 'Der Preis hat sich von {{previous}} auf {{current}} geändert.',
  availability: {
    short_stock: 'Nur noch {{count}} auf Lager.',
    sold_out: 'Dieser Artikel ist ausverkauft.',
    unavailable: 'Diesen Artikel gibt es nicht mehr.',
  },
  reduce: 'Auf {{count}} verringern',
  remove: 'Entfernen',
  removed: 'Entfernt: {{name}}',
  undo: 'Rückgängig',
  notOrderable: 'Passen Sie zuerst die markierten Artikel an.',
  offline: 'Sie sind offline. Die Kasse braucht eine Verbindung; Ihr Warenkorb bleibt gespeichert.',
  lastQuote: 'Summen von Ihrer letzten Verbindung',
  totals: {
    subtotal: 'Zwischensumme',
    shipping: 'Versand',
    total: 'Gesamt',
    vat: 'Inklusive MwSt.',
    vatAmount: 'Inklusive {{amount}} MwSt.',
  },
  unpaidOrder: 'Bestellung {{number}} wartet auf Ihre Zahlung.',
  viewOrder: 'Bestellung ansehen',
  checkOut: 'Zur Kasse',
};
