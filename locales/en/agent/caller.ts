export const caller = {
  title: 'Caller',
  verified: 'Verified',
  typed: 'Name not verified',
  reference: 'Reference',
  appointment: 'Appointment',
  language: 'Language',
  callAddress: 'Phone or email',
  page: 'Called from',
  yes: 'Yes',
  no: 'No',
  earlier: 'Earlier calls',
  noEarlier: 'No earlier calls.',
  noHistory:
    'Earlier calls show only for a customer who comes by a personal link.',
  noWrapUp: 'No wrap-up',
  more: 'Show earlier calls',
  brief: {
    appointment: 'Appointment: {{time}}',
    lastCall: 'Last call: {{time}}',
    firstCall: 'First call',
  },
  appointments: {
    title: 'Your appointments',
    checkedIn: 'Checked in',
    more: 'Show more appointments',
  },
} as const;
