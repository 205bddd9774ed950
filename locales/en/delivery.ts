/** The mail and the text message that carry a link to a customer or guest. */
export const delivery = {
  subject: '{{inviter}} at {{organisation}} is calling you',
  email: [
    'Hello {{name}},',
    '{{inviter}} at {{organisation}} would like to talk to you by video. Open this link to join:',
    '{{- link}}',
    'The link works once and expires soon, so open it now. There is nothing to install.',
  ].join('\n\n'),
  short:
    '{{inviter}} at {{organisation}} is calling you by video. Join now: {{- link}}',
};
