import { chatLimits, contentLimits } from '../contentLimits';

export const contentErrors = {
  title_blank: [400, 'Enter a title.'],
  title_too_long: [
    400,
    `A title can have at most ${contentLimits.titleLength} characters.`,
  ],
  url_invalid: [400, 'Enter a web address, such as example.com/guide.'],
  url_credentials: [400, 'Remove the name and password from the address.'],
  url_not_https: [400, 'Only https addresses can be used.'],
  url_too_long: [
    400,
    `An address can have at most ${contentLimits.addressLength} characters.`,
  ],
  upload_fixed: [409, 'Only the title of an uploaded file can be changed.'],
  file_missing: [400, 'Choose a file.'],
  file_empty: [400, 'That file is empty.'],
  file_too_large: [
    413,
    `That file is larger than ${contentLimits.fileMegabytes} MB.`,
  ],
  file_unsupported: [
    415,
    'That kind of file is not supported. Use a PDF, or a JPEG, PNG, GIF or WebP image.',
  ],
  file_heic: [415, 'HEIC photos are not supported. Save it as a JPEG first.'],
  file_corrupt: [422, "That file is damaged and can't be opened."],
  file_password: [
    422,
    'That PDF is password-protected. Use a copy without a password.',
  ],
  file_too_complex: [422, 'That file is too big to draw. Use a smaller copy.'],
  file_elsewhere: [
    502,
    "This file is on another site, and couldn't be fetched from there.",
  ],
  too_many_shares: [
    429,
    `You can share at most ${contentLimits.sharesPerVisitor} items in one call.`,
  ],
  chat_blank: [400, 'Type a message.'],
  chat_too_long: [
    400,
    `A message can have at most ${chatLimits.textLength} characters.`,
  ],
  chat_full: [
    429,
    `You can send at most ${chatLimits.messagesPerPerson} messages in one call.`,
  ],
} as const;
