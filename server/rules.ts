import { agentTimers } from './agents/status';
import { appointmentDeadline } from './callers/byLink';
import { callerDeadlines } from './callers/deadlines';
import { announce } from './connections/announce';
import { releaseSockets } from './connections/release';
import type { Parts } from './desk/commit';
import type { Desk } from './desk/desk';
import type { Rules } from './desk/rules';
import { holdStopwatch } from './hold/hold';
import { invitationDeadline } from './invitations/end';
import { offerDeadlines } from './offers/deadlines';
import { Receipts } from './offers/receipts';
import { Ringer } from './offers/ringer';
import { agentGrace } from './presence/agentSocket';
import { namedAgentDeadline, passDeadline, waitStopwatch } from './queue/stays';
import { routeWaitingCalls } from './routing/pass';
import { rankStopwatch } from './routing/ranking';
import { callStopwatches } from './seats/stopwatches';
import { settleSessions } from './sessions/settle';
import { transferDeadline } from './transfers/end';

/** Puts the subjects' rules together for the desk. */
export function deskRules(parts: Parts, desk: Desk): Rules {
  const receipts = new Receipts(desk);
  const ringer = new Ringer(parts.hub, receipt => receipts.add(receipt));
  return {
    settle: settleSessions,
    route: routeWaitingCalls,
    announce: change => announce(change, ringer),
    releaseSockets: nodeId => releaseSockets(parts.db, desk, nodeId),
    // Of two that fall due together, the earlier in this list is met first.
    deadlines: [
      ...callerDeadlines,
      transferDeadline,
      invitationDeadline,
      ...offerDeadlines,
      passDeadline,
      namedAgentDeadline,
      appointmentDeadline,
      agentGrace,
      agentTimers.wrapUp,
    ],
    stopwatches: [
      agentTimers.status,
      rankStopwatch,
      waitStopwatch,
      holdStopwatch,
      ...callStopwatches,
    ],
  };
}
