import { limits } from '../limits';

export const callErrors = {
  unknown_organisation: [404, 'There is no organisation at this address.'],
  unknown_skill: [400, 'That topic is not available. Choose another.'],
  priority_forbidden: [403, 'Only a supervisor can set a priority.'],
  too_many_waiting: [
    429,
    'Too many calls from your network are already waiting. Try again in a few minutes.',
  ],
  cannot_reconnect: [409, 'This call cannot be reconnected. Start a new one.'],
  replaced: [409, 'You are connected on another device.'],
  in_call_elsewhere: [409, 'You are in a call on another device.'],
  in_call: [409, 'Finish your call first.'],
  in_wrap_up: [409, 'Save your wrap-up first.'],
  offer_expired: [409, 'The call stopped ringing before you answered.'],
  offer_declined: [409, 'You already declined this call.'],
  offer_accepted: [409, 'You already accepted this call.'],
  offer_withdrawn: [409, 'This call is no longer ringing for you.'],
  caller_left: [409, 'Caller left'],
  not_in_session: [409, 'You are no longer in this call.'],
  not_answered_yet: [409, 'Wait until the call is answered.'],
  session_full: [
    409,
    `A call holds at most ${limits.participants} people, invitations included.`,
  ],
  one_target: [400, 'Choose exactly one person or skill.'],
  target_is_self: [400, 'Choose someone other than yourself.'],
  agent_unavailable: [409, 'That colleague is not available.'],
  nobody_online: [409, 'Nobody else with that skill is online.'],
  transfer_pending: [409, 'A transfer is already under way.'],
  transfer_note_too_long: [
    400,
    `The note can have at most ${limits.transferNoteLength} characters.`,
  ],
  nobody_to_transfer: [409, 'Only a call with a customer can go to a queue.'],
  cannot_remove: [409, 'Only an invited guest can be removed.'],
  link_unknown: [
    404,
    'This link is not valid. Check that you copied all of it.',
  ],
  link_expired: [410, 'This link has expired. Ask for a new one.'],
  link_used: [410, 'This link has already been used. Ask for a new one.'],
  outcome_missing: [400, 'Choose an outcome.'],
  notes_too_long: [
    400,
    `Notes can have at most ${limits.notesLength.toLocaleString(
      'en',
    )} characters.`,
  ],
  record_conflict: [
    409,
    'Newer notes for this call were saved on another device.',
  ],
} as const;
