import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  title: 'Beratung',
  newChat: 'Neues Gespräch',
  aiNotice: 'Die Antworten sind automatisch erstellt (KI) und können falsch sein.',
  welcome: {
    title: 'Was haben Sie entdeckt?',
    message: 'Senden Sie ein Foto oder nennen Sie Größe, Farbe und Fundort.',
  },
  suggestions: {
    bathroom: 'Kleine silberne Insekten im Bad',
    wardrobe: 'Löcher in meinen Wollpullovern',
    pantry: 'Motten und Gespinste im Vorrat',
    bed: 'Juckende Stiche nach dem Schlafen',
  },
  offline: { title: 'Sie sind offline', message: 'Nachrichten werden später gesendet.' },
  composer: {
    label: 'Nachricht',
    placeholder: 'Was sehen Sie?',
    photoPlaceholder: 'Fundort?',
    send: 'Senden',
    length: '{{length}} von {{maxLength}} Zeichen',
  },
  delivery: {
    thinking: 'Die Antwort wird erstellt',
    waiting: 'Wartet auf Versand',
    uploading: 'Foto wird hochgeladen',
    failedTitle: 'Noch keine Antwort',
    kept: 'Ihre Nachricht bleibt erhalten.',
    rejectedTitle: 'Nachricht nicht gesendet',
    missingPhoto: 'Das Foto ist nicht mehr auf diesem Handy. Bitte fügen Sie es erneut hinzu.',
    edit: 'Nachricht bearbeiten',
    saveFailed: 'Der Speicher ist voll. Lassen Sie die App offen, bis die Nachricht gesendet ist.',
  },
  question: { number: 'Frage {{number}} von höchstens 3', optional: 'Freiwillige Frage' },
  identification: {
    yourPhoto: 'Ihr Foto',
    reference: 'Vergleich',
    openSheet: '{{name}}, Steckbrief öffnen',
    matches: 'Passt: {{trait}}',
    alternative: 'Oder: {{name}}',
    revised: 'Früheres Ergebnis, inzwischen überholt',
    rejected: 'Von Ihnen ausgeschlossen',
  },
  plan: {
    title: 'Ihr Plan',
    now: 'Sofort',
    prevent: 'Vorbeugen',
    products: 'Produkte',
    steps_one: '{{count}} Schritt',
    steps_other: '{{count}} Schritte',
    noSteps: 'Nichts zu tun',
    optionalProducts: '{{count}} optional',
    noProducts: 'Keine',
    open: 'Plan öffnen',
  },
  photos: {
    add: 'Foto hinzufügen',
    tips: {
      close: {
        title: 'Nah herangehen',
        detail: 'Das Tier soll das Bild füllen. Zum Scharfstellen tippen.',
      },
      light: { title: 'Gutes Licht', detail: 'Ein ruhiger Hintergrund wie Papier ist ideal.' },
      safety: {
        title: 'Sicher bleiben',
        detail: 'Abstand zu Nestern halten. Fledermäuse nie anfassen.',
      },
    },
    camera: 'Kamera öffnen',
    gallery: 'Aus Galerie wählen',
    cameraDenied: 'Der Kamerazugriff ist aus. Sie können ein Foto aus der Galerie wählen.',
    limit: 'Eine Nachricht fasst bis zu {{count}} Fotos.',
    preparing: 'Foto wird vorbereitet',
    attached: 'Foto {{number}}',
    remove: 'Foto {{number}} entfernen',
    failed: 'Das Foto ließ sich nicht hinzufügen. Bitte wählen Sie ein anderes.',
  },
  voice: {
    record: 'Diktieren',
    recordHint: 'Zum Aufnehmen halten, oder zum Starten und Beenden tippen',
    finish: 'Aufnahme beenden',
    cancel: 'Aufnahme verwerfen',
    recording: 'Aufnahme läuft',
    slideToCancel: 'Wischen verwirft',
    transcribing: 'Wird aufgeschrieben …',
    denied: 'Der Mikrofonzugriff ist aus, daher können Sie nicht diktieren.',
    tooShort:
      'Das war zu kurz. Halten Sie das Mikrofon beim Sprechen oder tippen Sie es einmal an.',
    recorderFailed: 'Es wurde nichts aufgenommen. Vielleicht nutzt eine andere App das Mikrofon.',
    offline:
      'Diktieren braucht eine Verbindung. Das Mikrofon Ihrer Tastatur geht vielleicht trotzdem.',
    unsupported:
      'Cranny versteht hier noch keine deutschen Diktate. Nutzen Sie das Mikrofon Ihrer Tastatur.',
  },
  consent: {
    title: 'Externen KI-Dienst nutzen?',
    message:
      'Er kann bei schwierigen Fällen und beim Diktieren helfen. Ihre Nachrichten, Fotos und Aufnahmen würden an diesen Anbieter gesendet. Cranny funktioniert auch ohne ihn. Sie können das im Konto ändern.',
    allow: 'Erlauben',
    decline: 'Nein, danke',
  },
};
