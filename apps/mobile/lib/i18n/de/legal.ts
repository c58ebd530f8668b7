import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  pages: {
    terms: 'AGB',
    withdrawal: 'Widerrufs\u00adbelehrung',
    privacy: 'Datenschutz',
    imprint: 'Impressum',
  },
  shortTitles: {
    terms: 'AGB',
    withdrawal: 'Widerruf',
    privacy: 'Datenschutz',
    imprint: 'Impressum',
  },
  updated: 'Stand: {{date}}',
  share: 'Speichern oder teilen',
  missing: {
    title: 'Noch nicht veröffentlicht',
    message: 'Der Betreiber dieses Shops hat diese Seite noch nicht hinterlegt.',
  },
};
