/** The refusals that a customer or guest meets only in the call-back form, Chat, Share and Co-browse. */
export const panelErrors = {
  address_blank: 'Enter a phone number or an email address.',
  address_invalid: 'That is neither a phone number nor an email address.',
  number_needs_country: 'Add the country code, as in +44 20 7946 0958.',
  number_invalid: 'That is not a valid number. Check its digits.',
  number_has_extension:
    'A link cannot be sent to an extension. Use a direct number.',
  email_invalid: 'Enter an email address, as in name@example.com.',
  already_answered: 'This call has been answered.',
  not_waiting: 'This call is no longer waiting.',
  too_many_callbacks: 'Too many call-backs were asked for from your network.',
  cobrowse_own_site: 'Video Desk cannot open its own pages here.',
  cobrowse_agents_only: 'Only an agent can do that.',
  cobrowse_not_started: 'Co-browsing has stopped.',
  cobrowse_not_host: 'The page is open on another device.',
  cobrowse_not_leader: 'Someone else is leading now.',
  cobrowse_too_many_sites: 'Too many sites. Stop, then start again.',
  url_invalid: 'Enter a web address, such as example.com/guide.',
  url_credentials: 'Remove the name and password from the address.',
  url_not_https: 'Only https addresses can be used.',
  url_too_long:
    'An address can have at most {{contentLimits.addressLength}} characters.',
  file_missing: 'Choose a file.',
  file_empty: 'That file is empty.',
  file_too_large:
    'That file is larger than {{contentLimits.fileMegabytes}} MB.',
  file_unsupported:
    'That kind of file is not supported. Use a PDF, or a JPEG, HEIC, AVIF, PNG, GIF or WebP image.',
  file_xfa:
    'That PDF is an XFA form, which needs Adobe Reader. Print it to a new PDF there, and use that.',
  file_timeout:
    'The server took too long to read that file. Try again in a moment.',
  storage_full:
    'There is no room for more files. A supervisor can delete some.',
  file_corrupt: "That file is damaged and can't be opened.",
  file_password:
    'That PDF is password-protected. Use a copy without a password.',
  file_too_complex: 'That file is too big to draw. Use a smaller copy.',
  file_elsewhere:
    "This file is on another site, and couldn't be fetched from there.",
  too_many_shares:
    'You can share at most {{contentLimits.sharesPerVisitor}} items in one call.',
  chat_blank: 'Type a message.',
  chat_too_long:
    'A message can have at most {{chatLimits.textLength}} characters.',
  on_hold: 'This has to wait until the hold is over.',
  chat_full:
    'You can send at most {{chatLimits.messagesPerPerson}} messages in one call.',
};
