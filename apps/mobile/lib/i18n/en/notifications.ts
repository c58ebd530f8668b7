export const notifications = {
  channels: {
    reminders: 'Reminders',
    push: 'Orders and appointments',
  },
  title: 'Notifications',
  notifyOrders: { title: 'Order updates', detail: 'Paid, shipped, delivered' },
  notifyAppointments: {
    title: 'Appointment updates',
    detail: 'New, changed, cancelled',
  },
  denied: 'Notifications for Cranny are turned off in your phone’s settings.',
  unsupported: 'This version of Cranny can’t receive notifications.',
  unsaved: 'Your choice takes effect as soon as Cranny can be reached.',
  offer: {
    title: 'Know when it ships',
    message: 'Get a notification when your parcel is on its way. No advertising.',
    accept: 'Notify me',
    decline: 'Not now',
    accepted: 'We’ll let you know when it ships',
  },
};
