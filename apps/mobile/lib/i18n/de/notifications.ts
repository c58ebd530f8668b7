import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  channels: {
    reminders: 'Erinnerungen',
    push: 'Bestellungen und Termine',
  },
  title: 'Mitteilungen',
  notifyOrders: { title: 'Zu Bestellungen', detail: 'Bezahlt, versandt, zugestellt' },
  notifyAppointments: { title: 'Zu Terminen', detail: 'Neu, geändert, abgesagt' },
  denied: 'Mitteilungen von Cranny sind in den Einstellungen Ihres Handys ausgeschaltet.',
  unsupported: 'Diese Version von Cranny kann keine Mitteilungen empfangen.',
  unsaved: 'Ihre Auswahl gilt, sobald Cranny erreichbar ist.',
  offer: {
    title: 'Beim Versand Bescheid wissen',
    message: 'Sie erhalten eine Mitteilung, wenn Ihr Paket unterwegs ist. Keine Werbung.',
    accept: 'Benachrichtigen',
    decline: 'Jetzt nicht',
    accepted: 'Wir melden uns beim Versand',
  },
};
