export const directoryErrors = {
  address_blank: [400, 'Enter a phone number or an email address.'],
  address_invalid: [
    400,
    'That is neither a phone number nor an email address.',
  ],
  number_needs_country: [400, 'Add the country code, as in +44 20 7946 0958.'],
  number_invalid: [400, 'That is not a valid number. Check its digits.'],
  number_has_extension: [
    400,
    'A link cannot be sent to an extension. Use a direct number.',
  ],
  email_invalid: [400, 'Enter an email address, as in name@example.com.'],
  search_too_long: [400, 'That search is too long.'],
  skill_exists: [409, 'There is already a skill with that name.'],
  skill_has_waiting: [
    409,
    'Calls are waiting for this skill. Make it inactive, and delete it once they have been answered.',
  ],
  skill_missing: [409, 'One of these skills has been deleted.'],
  skill_repeated: [400, 'Each skill can be given only once.'],
  level_invalid: [400, 'A level is a whole number from 1 to 5.'],
  own_password: [409, 'Change your own password in Settings.'],
  last_supervisor: [
    409,
    'This is the last supervisor. Make someone else a supervisor first.',
  ],
} as const;
