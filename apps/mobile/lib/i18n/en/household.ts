export const household = {
  title: 'Your household',
  introduction:
    'Some methods are unsafe around pets or children. Your plans add the warnings that apply and leave out products that could harm them.',
  privacy: 'Optional, and used only for your plans.',
  saved: 'Household saved. Your plans now take it into account.',
  unset: 'Pets, children, allergies, renting',
  none: 'Nothing to take into account',
  flags: {
    hasCats: { title: 'Cats', detail: 'Some sprays and essential oils poison them.' },
    hasDogs: { title: 'Dogs', detail: 'Traps and baits must be out of reach.' },
    hasAquarium: { title: 'Aquarium', detail: 'Some insect sprays kill fish.' },
    hasSmallChildren: { title: 'Small children', detail: 'Changes where traps can go.' },
    hasStingAllergy: { title: 'Sting allergy', detail: 'Someone reacts to wasps or bees.' },
    isRenting: { title: 'Renting', detail: 'Says when to tell your landlord.' },
  },
  prompt: {
    title: 'Pets or children at home?',
    message: 'Tell us who lives with you, and this plan leaves out what could harm them.',
    accept: 'Add household',
    dismiss: 'Not now',
  },
};
