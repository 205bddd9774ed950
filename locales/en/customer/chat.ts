export const chat = {
  empty: 'Messages go to everyone in this call.',
  messages: 'Messages',
  message: 'Message',
  send: 'Send',
  sending: 'Sending…',
  you: 'You',
};
