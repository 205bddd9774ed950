export const chat = {
  empty: 'Messages go to everyone in this call.',
  kept: 'Chat is kept with the record of this call.',
  messages: 'Messages',
  message: 'Message',
  messageAside: 'Message to those aside',
  aside: 'Aside',
  send: 'Send',
  sending: 'Sending…',
  you: 'You',
};
