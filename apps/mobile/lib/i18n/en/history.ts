export const history = {
  tabs: { conversations: 'Conversations', identifications: 'Identifications', orders: 'Orders' },
  swipeHint: 'Swipe left to delete',
  edit: 'Edit',
  done: 'Done',
  deleteConversation: 'Delete conversation: {{title}}',
  confirmation: {
    title: 'Delete this conversation?',
    message: '“{{title}}” will be deleted with its messages, photos, identifications and plans.',
  },
  deleted: 'Conversation deleted',
  askAdvisor: 'Ask the advisor',
  noConversations: {
    title: 'No conversations yet',
    message: 'Found something crawling? Send a photo or describe it. Your chats are kept here.',
  },
  noIdentifications: {
    title: 'Nothing identified yet',
    message: 'Each animal that the advisor names appears here with its plan.',
  },
};
