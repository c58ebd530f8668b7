import type { account as english } from '../en/account';

export const account: typeof english = {
  guest: {
    title: 'Verlauf sichern',
    message:
      'Angemeldet sehen Sie Ihre Pläne und Bestellungen auf jedem Handy. Alles Bisherige bleibt erhalten.',
    action: 'Anmelden oder registrieren',
  },
  sections: { preferences: 'Einstellungen', privacy: 'Ihre Daten', legal: 'Rechtliches' },
  profile: {
    title: 'Profil',
    unnamed: 'Ihr Konto',
    name: 'Name',
    nameHint: 'Freiwillig',
    nameTooLong: 'Bitte höchstens {{count}} Zeichen.',
    email: 'Ihre Anmeldeadresse',
  },
  language: 'Sprache',
  country: {
    title: 'Land',
    explanation: 'Ihr Land bestimmt, welche Arten, Gesetze und Notrufnummern gelten.',
    search: 'Land suchen',
    noMatch: {
      title: 'Kein Land gefunden',
      message: 'Prüfen Sie die Schreibweise oder tippen Sie weniger Buchstaben.',
    },
  },
  addresses: {
    title: 'Adressen',
    add: 'Adresse hinzufügen',
    new: 'Neue Adresse',
    edit: 'Adresse bearbeiten',
    delete: 'Adresse löschen: {{street}}',
    deleteTitle: 'Diese Adresse löschen?',
    empty: {
      title: 'Noch keine Adressen',
      message: 'Mit einer gespeicherten Adresse bestellen Sie schneller.',
    },
  },
  form: {
    saved: 'Gespeichert',
    discardTitle: 'Änderungen verwerfen?',
    discardMessage: 'Ihre Eingaben wurden nicht gespeichert.',
    discard: 'Verwerfen',
    keepEditing: 'Weiter bearbeiten',
  },
  consent: {
    title: 'Externer KI-Dienst',
    detail:
      'Sendet bei schwierigen Fällen Ihre Nachrichten, Fotos und Aufnahmen an diesen Anbieter.',
  },
  export: { title: 'Meine Daten exportieren', detail: 'Eine ZIP-Datei mit Verlauf und Fotos' },
  signIn: {
    title: 'Anmelden',
    emailTitle: 'Ihre E-Mail-Adresse',
    emailMessage:
      'Wir senden Ihnen einen 6-stelligen Code. Ein Passwort brauchen Sie nicht. Wenn Sie neu sind, legen wir Ihr Konto an.',
    email: 'E-Mail',
    sendCode: 'Code senden',
    privacy: 'So schützen wir Ihre Daten',
    codeTitle: 'Sie haben Post',
    codeMessage: 'Wir haben einen Code an {{email}} gesendet. Er gilt 10 Minuten.',
    code: '6-stelliger Code',
    codeIncomplete: 'Bitte geben Sie alle 6 Ziffern ein.',
    resend: 'Neuen Code senden',
    resent: 'Ein neuer Code ist unterwegs.',
    changeEmail: 'Andere E-Mail verwenden',
    done: 'Sie sind angemeldet',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Ihr Verlauf bleibt in Ihrem Konto. Von diesem Handy wird er entfernt, ebenso Warenkorb und Erinnerungen.',
    unsentMessage:
      'Einige Nachrichten oder Änderungen wurden noch nicht gesendet und gehen verloren. Der übrige Verlauf bleibt in Ihrem Konto.',
    done: 'Sie sind abgemeldet',
  },
  deletion: {
    action: 'Konto und Daten löschen',
    title: 'Konto löschen',
    deletedTitle: 'Was gelöscht wird',
    deleted: {
      history: 'Gespräche, Fotos, Bestimmungen und Pläne',
      profile: 'Ihre E-Mail-Adresse, Ihr Name und Ihr Haushalt',
      records: 'Gespeicherte Adressen und Termine',
    },
    keptTitle: 'Was bleiben muss',
    kept: 'Bestellungen bleiben ohne Ihr Konto und Ihre E-Mail-Adresse in unserer Buchhaltung. Rechnungen bewahren wir 8 Jahre auf, E-Mails zu Bestellungen 6 Jahre.',
    openOrders:
      'Bezahlte Bestellungen werden noch geliefert, danach löschen wir die Anschrift. Unbezahlte werden storniert.',
    confirmTitle: 'Alles löschen?',
    confirmMessage:
      'Das geschieht sofort, auf all Ihren Handys, und lässt sich nicht rückgängig machen.',
    confirm: 'Endgültig löschen',
    done: 'Ihr Konto und Ihre Daten wurden gelöscht',
  },
};
