import { contentLimits } from '../../protocol/contentLimits';
import type { ErrorCode } from '../../protocol/errors';
import { limits } from '../../protocol/limits';
import { passwordLength } from '../../protocol/passwordLength';
import { errors as customerErrors } from './customer/errors';
import { panelErrors } from './customer/panelErrors';

/** Every refusal's text. Those written here reach only agents and programs, so they are not translated. */
export const errors: Record<ErrorCode, string> = {
  ...customerErrors,
  ...panelErrors,
  password_blank: 'Enter your current password.',
  password_too_short: `A password needs at least ${passwordLength.min} characters.`,
  password_too_long: `A password can have at most ${passwordLength.max} characters.`,
  password_wrong: "That isn't your current password.",
  deactivated: 'A supervisor has deactivated your account.',
  issuer_failed:
    "Your organisation's sign-in service did not confirm who you are.",
  proxy_hides_caller:
    'The proxy in front of this server does not say who is calling. Its operator must make it set X-Forwarded-For.',
  origin_refused: 'Requests from that site are not accepted.',
  email_taken: 'An agent with that email address already exists.',
  passwords_elsewhere:
    "Passwords are kept by your organisation's sign-in service.",
  too_many_attempts:
    'Too many wrong passwords. Wait 15 minutes, or ask a supervisor to reset yours.',
  priority_forbidden: 'Only a supervisor can set a priority.',
  replaced: 'You are connected on another device.',
  in_call_elsewhere: 'You are in a call on another device.',
  in_call: 'Finish your call first.',
  in_wrap_up: 'Save your wrap-up first.',
  offer_expired: 'The call stopped ringing before you answered.',
  offer_declined: 'You already declined this call.',
  offer_accepted: 'You already accepted this call.',
  offer_withdrawn: 'This call is no longer ringing for you.',
  caller_left: 'Caller left',
  one_target: 'Choose exactly one person or skill.',
  target_is_self: 'Choose someone other than yourself.',
  agent_unavailable: 'That colleague is not available.',
  nobody_online: 'Nobody else with that skill is online.',
  transfer_pending: 'A transfer is already under way.',
  transfer_note_too_long: `The note can have at most ${limits.transferNoteLength} characters.`,
  nobody_to_transfer: 'Only a call with a customer can go to a queue.',
  call_ended: 'This call has ended.',
  caller_disconnected:
    'The caller is disconnected. Try again when they are back.',
  no_supervisor: 'No other supervisor is connected right now.',
  not_your_transfer: 'Only the agent who started this transfer can cancel it.',
  party_left: 'The customer has left, so there is nobody to transfer.',
  cannot_remove:
    'Only an invited guest, or a colleague whom you are consulting, can be removed.',
  nobody_to_hold: 'There is no customer or guest to put on hold.',
  cannot_bring_aside:
    'Only a guest can be brought aside, while someone else is on hold.',
  followup_taken: 'Someone is already calling this person.',
  followup_closed: 'That follow-up has been dealt with.',
  followup_needs_outcome: 'Only the outcome Follow-up books a follow-up.',
  skill_has_followups:
    'That skill has open follow-ups. Call or close them first.',
  due_invalid: 'Give the due time in milliseconds since 1970.',
  contact_has_no_email: 'That contact has no email address.',
  outcome_missing: 'Choose an outcome.',
  notes_too_long: `Notes can have at most ${limits.notesLength.toLocaleString(
    'en',
  )} characters.`,
  record_conflict: 'Newer notes for this call were saved on another device.',
  person_in_call:
    'A call that this person is part of is still going on. Erase them once it has ended.',
  retention_invalid: 'Give a whole number of days, from 1 to 36500.',
  invalid_cursor: 'The cursor is not one that this list gave out.',
  day_invalid: 'Write the date with its year first, such as 2027-12-25.',
  days_reversed: 'The last day is before the first.',
  unauthenticated: 'Sign in to continue.',
  not_an_agent: "Your account isn't set up as an agent",
  too_deep: 'The input is nested too deeply.',
  title_blank: 'Enter a title.',
  title_too_long: `A title can have at most ${contentLimits.titleLength} characters.`,
  range_invalid: 'That range lies outside the file.',
  upload_fixed: 'Only the title of an uploaded file can be changed.',
  search_too_long: 'That search is too long.',
  skill_exists: 'There is already a skill with that name.',
  skill_has_waiting:
    'Calls are waiting for this skill. Make it inactive, and delete it once they have been answered.',
  skill_missing: 'One of these skills has been deleted.',
  skill_repeated: 'Each skill can be given only once.',
  level_invalid: 'A level is a whole number from 1 to 5.',
  hours_invalid: 'Write the times on the 24-hour clock, such as 09:00–17:00.',
  too_many_periods: 'A day can have up to {{limits.periodsPerDay}} periods.',
  holiday_invalid: 'Write each date with its year first, such as 2027-12-25.',
  too_many_holidays:
    'Keep it to {{limits.holidays}} holidays. Those that are past can go.',
  time_zone_unknown:
    'That time zone is not known. Give one such as Europe/London or America/New_York.',
  logo_not_image: 'A logo must be a picture, such as a PNG or a JPEG.',
  reference_blank: 'Enter your own reference for this customer.',
  reference_too_long: `A reference can have at most ${limits.nameLength} characters.`,
  details_invalid:
    'Each detail is a label with a text, a number, true or false.',
  details_too_long: `Give at most ${limits.details} details, with labels of up to ${limits.nameLength} characters and values of up to ${limits.detailLength}.`,
  time_invalid:
    'Give a time in epoch milliseconds, or as in 2027-03-01T14:30:00Z.',
  link_ends_too_soon:
    'That time has passed, or the link would expire before its appointment.',
  link_lasts_too_long: 'A link can last a year at most.',
  unknown_agent: 'That agent is unknown or deactivated.',
  own_password: 'Change your own password in Settings.',
  agent_changed:
    'Another supervisor has just changed this agent. Cancel, then open the agent again to see their change.',
  last_supervisor:
    'This is the last supervisor. Make someone else a supervisor first.',
};
