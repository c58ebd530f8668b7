export const notifications = {
  channels: {
    reminders: 'Reminders',
  },
};
