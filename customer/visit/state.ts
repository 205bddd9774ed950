import type { ConnectionState } from '../../client/connection';
import type { DeskState } from '../../client/deskState';
import type { QueuePlace } from '../../protocol/queue';
import type { VisitEnding } from '../../protocol/visits';

export type Ending =
  | VisitEnding
  | 'left_queue'
  /** Another tab took the visit over. */
  | 'elsewhere'
  /** The server no longer knows the pass. */
  | 'unknown';

export type VisitState = {
  desk: DeskState;
  link: ConnectionState;
  place: QueuePlace | null;
  /** An ending that this page decided, without waiting for the server. */
  ownEnding: Ending | null;
};

export function endingOf({ desk, link, ownEnding }: VisitState): Ending | null {
  if (ownEnding) {
    return ownEnding;
  }
  if (desk.visit?.ending) {
    return desk.visit.ending;
  }
  if (link.status === 'refused') {
    return link.code === 'replaced' ? 'elsewhere' : 'unknown';
  }
  return null;
}

/** Whether the visit can go on after this ending, on the same pass. */
export function canResume(state: VisitState): boolean {
  const { visit } = state.desk;
  if (visit?.ending) {
    return visit.canReconnect;
  }
  const ending = endingOf(state);
  return ending === 'connection_lost' || ending === 'elsewhere';
}

/** Whether the seat's short grace is running. Someone alone in a transfer has the queue's longer one. */
export function isLosingSeat(state: VisitState): boolean {
  const participants = state.desk.seat?.session.participants ?? [];
  return (
    state.link.status === 'reconnecting' &&
    participants.some(({ kind }) => kind === 'agent') &&
    !endingOf(state)
  );
}
