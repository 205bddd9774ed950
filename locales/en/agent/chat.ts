export const chat = {
  title: 'Chat',
  empty: 'No messages yet',
  emptyHint: 'Messages go to everyone in this call.',
  messages: 'Messages',
  message: 'Message',
  send: 'Send',
  sending: 'Sending…',
} as const;
