import type { Me, Status, WrapUp } from '../../protocol/agents';
import type { Seat } from '../../protocol/events';
import type { Offer } from '../../protocol/offers';
import type { Ringtone } from '../platform/types';
import type { AppState } from '.';

export const selectOnline = ({ desk }: AppState): boolean =>
  desk.link.status === 'online';

export const selectMe = ({ desk, auth }: AppState): Me | null =>
  desk.server.me ?? auth.profile;

/** Offline whenever the server cannot be heard, whatever it said last. */
export const selectStatus = (state: AppState): Status =>
  (selectOnline(state) && state.desk.server.me?.status) || 'offline';

/** The call that this agent is in. It ends here at once, before the server has heard. */
export function selectSeat({ desk, notes }: AppState): Seat | null {
  const { seat } = desk.server;
  return seat?.session.id === notes.leaving?.sessionId ? null : seat;
}

/** What is ringing, if it can still be answered. */
export function selectOffer(state: AppState): Offer | null {
  const { server, dismissedOfferId } = state.desk;
  const answerable =
    selectOnline(state) &&
    !server.seat &&
    server.offer?.id !== dismissedOfferId;
  return answerable ? server.offer : null;
}

export const selectWrapUp = ({ desk, notes }: AppState): WrapUp | null =>
  desk.server.me?.wrapUp ?? notes.leaving?.wrapUp ?? null;

/** Which of the camera and the microphone the system refuses. */
export function selectCaptureDenied({
  device,
}: AppState): 'camera' | 'microphone' | 'both' | null {
  const camera = device.permissions.camera === 'denied';
  if (device.permissions.microphone === 'denied') {
    return camera ? 'both' : 'microphone';
  }
  return camera ? 'camera' : null;
}

export const selectRingtone = ({ device }: AppState): Ringtone =>
  device.ringtone;
