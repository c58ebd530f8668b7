export const home = {
  identify: {
    title: 'Identify\na pest',
    subtitle: 'Find out what it is and what to do about it.',
    camera: 'Take a photo',
    text: 'Describe it in writing',
    voice: 'Describe it by voice',
  },
  offline: {
    title: 'You’re offline',
    message: 'What’s already on your phone still works. Messages are sent when you reconnect.',
  },
  recent: 'Recent',
  suggestions: 'Sound familiar?',
  conversation: {
    untitled: 'Photo',
    open: 'Not identified yet',
    unsent: 'Not sent yet',
    progress: '{{doneStepCount}} of {{stepCount}} steps done',
  },
};
