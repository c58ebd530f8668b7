export const emergency = {
  title: 'Emergency numbers',
  advice:
    'Call {{number}} now for trouble breathing, a swollen mouth or throat, faintness, or a sting inside the mouth. Use an adrenaline pen if one was prescribed.',
  call: 'Call {{number}}',
  callLabelled: '{{label}}: {{number}}',
  callFailed: 'This device can’t place calls. Dial {{number}} from a phone.',
  cardTitle: 'Get help now',
  outOfHoursDoctor: 'Out-of-hours doctor',
  poisonCentres: 'Poison centres',
  poisonAdvice:
    'If a product was swallowed, inhaled or got in the eyes. Keep the pack at hand and don’t make anyone vomit.',
};
