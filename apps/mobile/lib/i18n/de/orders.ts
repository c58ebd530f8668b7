import type { orders as english } from '../en/orders';

export const orders: typeof english = {
  title: 'Bestellung',
  number: 'Bestellung {{number}}',
  empty: {
    title: 'Noch keine Bestellungen',
    message: 'Was Sie im Shop bestellen, erscheint hier mit dem Lieferstatus.',
    action: 'Zum Shop',
  },
  statuses: {
    pending_payment: 'Zahlung offen',
    payment_failed: 'Zahlung abgelehnt',
    paid: 'Bezahlt',
    shipped: 'Versandt',
    delivered: 'Zugestellt',
    cancelled: 'Storniert',
  },
  placed: 'Bestellt',
  upcoming: 'Steht noch aus',
  statusMessages: {
    pending_payment:
      'Schließen Sie die Zahlung ab. Falls Sie gerade bezahlt haben, sehen Sie es gleich hier.',
    payment_failed:
      'Es wurde nichts abgebucht, Ihr Warenkorb bleibt erhalten. Versuchen Sie es mit einer anderen Karte.',
    paid: 'Wir packen Ihr Paket.',
    shipped: 'Ihr Paket ist unterwegs.',
    delivered: 'Ihr Paket ist angekommen.',
  },
  cancellationReasons: {
    customer: 'Sie haben diese Bestellung storniert.',
    shop: 'Der Shop hat diese Bestellung storniert.',
    expired: 'Die Bestellung wurde nicht rechtzeitig bezahlt und deshalb storniert.',
    sold_out:
      'Ein Artikel war ausverkauft, bevor Ihre Zahlung ankam. Die Bestellung ist storniert.',
  },
  refundCompleted: '{{amount}} wurden am {{date}} auf Ihre Karte erstattet.',
  refundPending: 'Eine Erstattung von {{amount}} ist auf dem Weg zu Ihrer Karte.',
  withdrawalReceived: 'Ihr Widerruf ist am {{date}} eingegangen.',
  trackingNumber: 'Sendungsnummer',
  shareTrackingNumber: 'Sendungsnummer teilen',
  items: 'Artikel',
  payNow: 'Jetzt bezahlen',
  payAgain: 'Erneut bezahlen',
  offline: 'Sie sind offline. Zum Bezahlen brauchen Sie eine Verbindung.',
  cancel: {
    action: 'Bestellung stornieren',
    title: 'Bestellung stornieren?',
    paidMessage: 'Wir versenden nichts, und Ihre Zahlung geht auf Ihre Karte zurück.',
    unpaidMessage: 'Es wird nichts versandt und nichts abgebucht.',
    keep: 'Bestellung behalten',
  },
  confirmation: {
    title: 'Danke für Ihre Bestellung',
    message: 'Ihre Zahlung ist eingegangen. Die Bestätigung senden wir an {{email}}.',
    toast: 'Bestellung {{number}} ist bezahlt',
    view: 'Bestellung ansehen',
    continue: 'Weiter einkaufen',
  },
  withdrawal: {
    action: 'Vertrag widerrufen',
    lookupMessage:
      'Sie können bis 14 Tage nach der Lieferung ohne Angabe von Gründen widerrufen. Die Bestellnummer steht in Ihrer Bestätigungs-E-Mail.',
    orderNumber: 'Bestellnummer',
    orderNumberError: 'Geben Sie Ihre Bestellnummer ein.',
    orderEmail: 'E-Mail der Bestellung',
    find: 'Bestellung suchen',
    noMatch:
      'Zu dieser Nummer und E-Mail-Adresse gibt es keine Bestellung. Bitte prüfen Sie beides.',
    formMessage: 'Wählen Sie, was Sie widerrufen. Einen Grund müssen Sie nicht nennen.',
    receiptEmail: 'E-Mail für die Eingangsbestätigung',
    nothingSelected: 'Wählen Sie mindestens einen Artikel.',
    confirm: 'Widerruf bestätigen',
    closedTitle: 'Kein Widerruf möglich',
    closedMessage:
      'Bestellung {{number}} ist unbezahlt, storniert oder schon widerrufen, oder die Widerrufsfrist ist abgelaufen.',
    receiptTitle: 'Widerruf eingegangen',
    receiptMessage: 'Eingegangen am {{date}}. Die Bestätigung senden wir an {{email}}.',
    done: 'Fertig',
  },
};
