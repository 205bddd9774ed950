export const hold = {
  hold: 'Hold',
  resume: 'Resume',
  asking: 'Putting the call on hold…',
  waitingFor:
    'Not private yet: waiting for the device of {{names}} to stop sending.',
  onHold: "On hold: {{names}}. They can't see or hear you.",
  reminder: 'Still on hold: {{names}}',
  nobody: 'Nobody is left on hold.',
  together: 'Bring everyone together',
  letGo: 'Let {{name}} go',
  bringAside: 'Bring aside',
  bringAsideNamed: 'Bring aside {{name}}',
  aside: 'Aside',
  alone: 'Only you see this during the hold',
  backToList: 'Back to the list',
  chat: {
    to: 'Send to',
    everyone: 'Everyone',
    message: 'Message to those aside',
    mark: 'Aside · never shown to the customer',
  },
  note: {
    from: 'Hand-over note from {{name}}',
    banner: 'Note from {{name}}: {{note}}',
  },
} as const;
