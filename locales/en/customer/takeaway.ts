export const takeaway = {
  title: 'From your call',
  until: 'Yours to save until {{time}}, while this page stays open.',
  save: 'Save',
  saveTitle: 'Save {{title}}',
  open: 'Open',
  openTitle: 'Open {{title}}',
  rate: 'How was your call? (optional)',
  stars: '{{rating}} out of 5',
  send: 'Send rating',
  thanks: 'Thank you. You gave this call {{rating}} out of 5.',
};
