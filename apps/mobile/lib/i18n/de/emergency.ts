import type { emergency as english } from '../en/emergency';

export const emergency: typeof english = {
  title: 'Notrufnummern',
  advice:
    'Rufen Sie sofort die {{number}} an bei Atemnot, Schwellung in Mund oder Hals, Kreislaufschwäche oder einem Stich im Mund. Nutzen Sie einen verordneten Adrenalin-Pen.',
  call: '{{number}} anrufen',
  callLabelled: '{{label}}: {{number}}',
  callFailed: 'Dieses Gerät kann nicht anrufen. Wählen Sie die {{number}} an einem Telefon.',
  cardTitle: 'Holen Sie jetzt Hilfe',
  outOfHoursDoctor: 'Ärztlicher Bereitschafts\u00addienst',
  poisonCentres: 'Giftnotruf',
  poisonAdvice:
    'Wenn ein Mittel verschluckt oder eingeatmet wurde oder ins Auge kam. Halten Sie die Packung bereit und lösen Sie kein Erbrechen aus.',
};
