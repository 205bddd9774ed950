import type { IceConfig } from '../../protocol/rooms';

export type FailureCause =
  | 'noReply'
  | 'relayUnreachable'
  | 'theirNetwork'
  | 'noRelay'
  | 'blocked';

type Evidence = {
  ice: IceConfig;
  replied: boolean;
  localCandidates: (string | undefined)[];
  remoteCandidates: (string | undefined)[];
};

const hasRelay = (candidates: (string | undefined)[]): boolean =>
  candidates.some(candidate => candidate?.includes(' typ relay'));

/** The likeliest reason why two people cannot connect. */
export function diagnose({
  ice,
  replied,
  localCandidates,
  remoteCandidates,
}: Evidence): FailureCause {
  if (!replied) {
    return 'noReply';
  }
  if (ice.iceServers.length === 0) {
    return 'noRelay';
  }
  if (!hasRelay(localCandidates)) {
    return 'relayUnreachable';
  }
  return hasRelay(remoteCandidates) ? 'blocked' : 'theirNetwork';
}
