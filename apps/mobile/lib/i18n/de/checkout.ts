import type { checkout as english } from '../en/checkout';

export const checkout: typeof english = {
  title: 'Kasse',
  address: 'Lieferadresse',
  savedAddresses: 'Gespeicherte Adressen',
  fields: {
    name: 'Vor- und Nachname',
    street: 'Straße und Hausnummer',
    postcode: 'Postleitzahl',
    city: 'Ort',
    country: 'Land',
    email: 'E-Mail',
  },
  chooseCountry: 'Land wählen',
  emailHint: 'Für Ihre Bestellbestätigung.',
  errors: {
    name: 'Geben Sie Ihren Namen ein.',
    street: 'Geben Sie Straße und Hausnummer ein.',
    city: 'Geben Sie Ihren Ort ein.',
    postcode: 'Geben Sie eine Postleitzahl wie {{example}} ein.',
    country: 'Wählen Sie ein Land, in das wir liefern.',
    email: 'Geben Sie eine E-Mail-Adresse wie name@example.com ein.',
    tooLong: 'Verwenden Sie höchstens {{count}} Zeichen.',
  },
  saveAddress: 'Adresse speichern',
  addressNotSaved: 'Die Adresse wurde nicht gespeichert. {{reason}}',
  continue: 'Weiter zur Zahlung',
  reviewCart: 'Warenkorb prüfen',
  cartChanged: 'Etwas in Ihrem Warenkorb ist nicht mehr verfügbar.',
  sheet: {
    title: 'Prüfen und bezahlen',
    edit: 'Ändern',
    delivery: 'Lieferzeit: {{days}}',
    payment: 'Kartenzahlung auf der sicheren Seite des Anbieters.',
    terms:
      'Es gelten die AGB. Sie haben 14 Tage Widerrufsrecht und mindestens zwei Jahre gesetzliche Gewährleistung.',
    order: 'Zahlungspflichtig bestellen',
  },
};
