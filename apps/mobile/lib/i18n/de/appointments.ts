import type { appointments as english } from '../en/appointments';

export const appointments: typeof english = {
  title: 'Termine',
  status: { scheduled: 'Geplant', changed: 'Geändert', cancelled: 'Abgesagt', done: 'Erledigt' },
  empty: {
    title: 'Keine Termine',
    message: 'Wenn unser Team einen Besuch oder Anruf mit Ihnen vereinbart, erscheint er hier.',
    action: 'Berater fragen',
  },
};
