export const legal = {
  pages: {
    terms: 'Terms and conditions',
    withdrawal: 'Right of withdrawal',
    privacy: 'Privacy notice',
    imprint: 'Imprint',
  },
  shortTitles: { terms: 'Terms', withdrawal: 'Withdrawal', privacy: 'Privacy', imprint: 'Imprint' },
  updated: 'Last updated: {{date}}',
  share: 'Save or share',
  missing: {
    title: 'Not published yet',
    message: 'The operator of this shop hasn’t supplied this page yet.',
  },
};
