import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  codes: {
    unknown: 'Etwas ist schiefgelaufen. Bitte versuchen Sie es erneut.',
    offline: 'Sie sind offline. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
    unreachable: 'Cranny ist gerade nicht erreichbar. Bitte versuchen Sie es erneut.',
    timeout: 'Das hat zu lange gedauert. Bitte versuchen Sie es erneut.',
    validation_failed: 'Bitte prüfen Sie Ihre Eingabe.',
    unauthorized: 'Sie wurden abgemeldet.',
    not_found: 'Das ist nicht mehr verfügbar.',
    payload_too_large: 'Die Datei ist zu groß.',
    rate_limited: 'Zu viele Versuche. Bitte warten Sie einen Moment.',
    service_unavailable: 'Das ist gerade nicht verfügbar. Bitte versuchen Sie es später.',
    invalid_image: 'Das Foto lässt sich nicht lesen. Bitte wählen Sie ein anderes.',
    invalid_audio: 'Die Aufnahme lässt sich nicht lesen. Bitte versuchen Sie es erneut.',
    audio_too_long: 'Eine Aufnahme darf bis zu 60 Sekunden lang sein.',
    no_speech: 'Es war keine Sprache zu hören. Halten Sie das Handy näher und sprechen Sie erneut.',
    unsupported_language:
      'Diktieren geht in Ihrer Sprache nicht. Nutzen Sie das Mikrofon Ihrer Tastatur.',
    shop_closed: 'Der Shop nimmt noch keine Bestellungen an. Ihr Warenkorb bleibt erhalten.',
    price_changed: 'Ein Preis hat sich geändert. Bitte prüfen Sie die neue Summe.',
    insufficient_stock:
      'Von einem Artikel ist nicht mehr genug da. Bitte prüfen Sie den Warenkorb.',
    product_unavailable: 'Einen Artikel gibt es nicht mehr. Bitte prüfen Sie den Warenkorb.',
    not_deliverable: 'Ein Artikel kann nicht in dieses Land geliefert werden.',
    payment_unavailable: 'Die Zahlung ist gerade nicht möglich. Bitte versuchen Sie es erneut.',
    invalid_order_status: 'Diese Bestellung hat sich inzwischen geändert.',
    not_withdrawable: 'Diese Artikel lassen sich nicht mehr widerrufen.',
    invalid_code: 'Der Code stimmt nicht. Verwenden Sie den aus der neuesten E-Mail.',
    expired_code: 'Der Code ist abgelaufen. Bitte fordern Sie einen neuen an.',
    too_many_attempts: 'Zu viele falsche Codes. Bitte fordern Sie einen neuen an.',
    too_many_codes: 'Zu viele Codes angefordert. Bitte versuchen Sie es in einer Stunde erneut.',
    too_many_addresses: 'Sie können bis zu 20 Adressen speichern.',
    unknown_media: 'Das Foto ist nicht mehr verfügbar. Bitte fügen Sie es erneut hinzu.',
  },
};
