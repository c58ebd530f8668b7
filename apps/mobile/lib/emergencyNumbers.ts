// These are bundled so that they work offline. The advisor's replies carry the server's own list.

type PoisonCentre = { name: string; number: string };

const EMERGENCY_NUMBERS: Record<string, string> = {
  AU: '000',
  CA: '911',
  GB: '999',
  MX: '911',
  NZ: '111',
  US: '911',
};

const POISON_CENTRES: Record<string, PoisonCentre[]> = {
  AT: [{ name: 'Wien', number: '01 406 43 43' }],
  AU: [{ name: 'Poisons Information Centre', number: '13 11 26' }],
  CA: [
    { name: 'Canada', number: '1-844-764-7669' },
    { name: 'Québec', number: '1-800-463-5060' },
  ],
  CH: [{ name: 'Tox Info Suisse', number: '145' }],
  DE: [
    { name: 'Berlin', number: '030 19240' },
    { name: 'Bonn', number: '0228 19240' },
    { name: 'Erfurt', number: '0361 730730' },
    { name: 'Freiburg', number: '0761 19240' },
    { name: 'Göttingen', number: '0551 19240' },
    { name: 'Mainz', number: '06131 19240' },
    { name: 'München', number: '089 19240' },
  ],
  GB: [{ name: 'NHS', number: '111' }],
  NZ: [{ name: 'National Poisons Centre', number: '0800 764 766' }],
  US: [{ name: 'Poison Help', number: '1-800-222-1222' }],
};

export function getEmergencyNumbers(country: string) {
  return {
    emergency: EMERGENCY_NUMBERS[country] ?? '112',
    outOfHoursDoctor: country === 'DE' ? '116 117' : null,
    poisonCentres: POISON_CENTRES[country] ?? [],
  };
}
