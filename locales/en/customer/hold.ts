export const hold = {
  starting: 'Putting you on hold…',
  onHold: 'You are on hold',
  length: 'Time on hold',
  unheard: 'Nobody can see or hear you. You can still write in the chat.',
  heardBy:
    'Only {{names}} can see and hear you. You can still write in the chat.',
  agentAway:
    'The agent’s connection has dropped. We are waiting for it to return.',
  goingAside: 'Bringing you aside…',
  aside: 'You are aside, with the agents',
  unheardBy: '{{names}} cannot see or hear you.',
};
