export const appointments = {
  title: 'Appointments',
  status: { scheduled: 'Scheduled', changed: 'Changed', cancelled: 'Cancelled', done: 'Done' },
  empty: {
    title: 'No appointments',
    message: 'When our team arranges a visit or a call with you, it appears here.',
    action: 'Ask the advisor',
  },
};
