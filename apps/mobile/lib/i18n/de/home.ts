import type { home as english } from '../en/home';

export const home: typeof english = {
  identify: {
    title: 'Schädling\nbestimmen',
    subtitle: 'Erfahren Sie, was es ist und was jetzt hilft.',
    camera: 'Foto machen',
    text: 'Schriftlich beschreiben',
    voice: 'Per Sprache beschreiben',
  },
  offline: {
    title: 'Sie sind offline',
    message: 'Gespeichertes bleibt lesbar. Nachrichten werden gesendet, sobald Sie online sind.',
  },
  recent: 'Zuletzt',
  suggestions: 'Kennen Sie das?',
  conversation: {
    untitled: 'Foto',
    open: 'Noch nicht bestimmt',
    unsent: 'Noch nicht gesendet',
    progress: '{{doneStepCount}} von {{stepCount}} erledigt',
  },
};
