import type { ParticipantKind } from './sessions';

/**
 * Where someone is in a call. A seat is in the main room, or aside during a hold.
 * Until Accept, an agent who is rung is `ringing`, and so is a new caller.
 */
export type Place = 'ringing' | 'main' | 'aside';

/** `live` is sound, picture, a screen and co-browse. A `message` is chat, a document or a file. */
export type Traffic = 'live' | 'message';

export type Receiver = { place: Place; kind?: ParticipantKind };

/** The one rule for who may receive what. `from` is the place in which it was said or shown. */
export function mayReceive(
  { place, kind }: Receiver,
  traffic: Traffic,
  from: Place,
): boolean {
  if (place === 'ringing' || from === 'ringing') {
    return false;
  }
  if (place === from) {
    return true;
  }
  // Someone on hold can still write, and an agent still reads what was written aside.
  return traffic === 'message' && (from === 'main' || kind === 'agent');
}
