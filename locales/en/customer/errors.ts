/** The refusals that a customer or guest can meet, by code. */
export const errors = {
  unknown_organisation: 'There is no organisation at this address.',
  closed: 'We are closed now. Reload this page to see when we open.',
  unknown_skill: 'That topic is not available. Choose another.',
  too_many_waiting:
    'Too many calls from your network are already waiting. Try again in a few minutes.',
  cannot_reconnect: 'This call cannot be reconnected. Start a new one.',
  not_in_session: 'You are no longer in this call.',
  not_answered_yet: 'Wait until the call is answered.',
  session_full:
    'A call holds at most {{limits.participants}} people, invitations included.',
  link_unknown: 'This link is not valid. Check that you copied all of it.',
  link_expired: 'This link has expired. Ask for a new one.',
  link_in_use: 'This link is in a call on another device. End that call first.',
  link_cancelled: 'This invitation was cancelled.',
  link_call_ended: 'The call that this link was for has ended.',
  link_used: 'This link has already been used. Ask for a new one.',
  cobrowse_own_site: 'Video Desk cannot open its own pages here.',
  cobrowse_agents_only: 'Only an agent can do that.',
  cobrowse_not_started: 'Co-browsing has stopped.',
  cobrowse_not_host: 'The page is open on another device.',
  cobrowse_not_leader: 'Someone else is leading now.',
  cobrowse_too_many_sites: 'Too many sites. Stop, then start again.',
  invalid_input: 'The request is not valid.',
  name_blank: 'Enter a name.',
  name_too_long: 'A name can have at most {{limits.nameLength}} characters.',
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
  text_unstorable: 'The text contains a NUL character. Remove it.',
  forbidden: 'You are not allowed to do that.',
  not_found: 'That was not found. It may have been deleted.',
  too_large: 'That is too large to send.',
  rate_limited: 'Too many requests. Wait a moment and try again.',
  internal: 'Something went wrong on the server. Try again.',
  unreachable: "Can't reach the server. Check the connection and try again.",
  timeout: 'The server took too long to answer. Try again.',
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
  busy: 'The server is busy. Try again in a moment.',
  disk_full: 'The server has run out of disk space, so that was not saved.',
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
