import type { history as english } from '../en/history';

export const history: typeof english = {
  tabs: { conversations: 'Gespräche', identifications: 'Bestimmungen', orders: 'Bestellungen' },
  swipeHint: 'Zum Löschen nach links wischen',
  edit: 'Bearbeiten',
  done: 'Fertig',
  deleteConversation: 'Gespräch löschen: {{title}}',
  confirmation: {
    title: 'Dieses Gespräch löschen?',
    message: '„{{title}}“ wird mit allen Nachrichten, Fotos, Bestimmungen und Plänen gelöscht.',
  },
  deleted: 'Gespräch gelöscht',
  askAdvisor: 'Berater fragen',
  noConversations: {
    title: 'Noch keine Gespräche',
    message:
      'Da krabbelt etwas? Senden Sie ein Foto oder beschreiben Sie es. Ihre Gespräche finden Sie dann hier.',
  },
  noIdentifications: {
    title: 'Noch nichts bestimmt',
    message: 'Jedes Tier, das der Berater bestimmt, erscheint hier mit seinem Plan.',
  },
};
