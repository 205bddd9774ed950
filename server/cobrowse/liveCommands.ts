import {
  customerAmong,
  cobrowseInputs as inputs,
} from '../../protocol/cobrowse';
import { Refusal } from '../../protocol/errors';
import { faultInAddress } from '../base/http/outgoing';
import type { CommandTable } from '../base/sockets/commands';
import type { Context } from '../context';
import { getOrg } from '../desk/organisation';
import { listSeated } from '../seats/queries';
import type { Control } from './control';
import type { LivePages } from './live';
import { arrive } from './navigation';
import { hostingSender, seatedSender, senderAs } from './senders';
import { isListed, listedSites } from './store';

/** Commands about where everyone is, which the database does not keep. */
export function liveCommands(
  commands: CommandTable,
  { db, config }: Context,
  control: Control,
  live: LivePages,
): void {
  commands.on('cobrowse.join', inputs.nothing, async (_input, socket) => {
    const { sessionId, senderId } = seatedSender(socket);
    const org = await getOrg(db, socket.data.principal.orgId);
    await control.refresh(org, sessionId);
    if (live.committed(sessionId)?.shared.hostId === null) {
      await control.fillRoles(org.id, sessionId);
    }
    live.greet(sessionId, senderId);
    return { sites: listedSites(org) };
  });

  commands.on('cobrowse.tab', inputs.tab, async ({ site }, socket) => {
    const { sessionId, senderId } = seatedSender(socket);
    const org = await getOrg(db, socket.data.principal.orgId);
    const customer = customerAmong(await listSeated(db, sessionId));
    if (customer?.id !== senderId || !isListed(org, site)) {
      throw new Refusal('forbidden');
    }
    live.publish(sessionId, { kind: 'tab', site });
  });

  commands.on('cobrowse.vet', inputs.nothing, (_input, socket) => {
    const { shared } = hostingSender(live, socket);
    return shared.home === 'agent'
      ? faultInAddress(config.cobrowse, shared.url)
      : null;
  });

  commands.on('cobrowse.status', inputs.status, ({ viewing }, socket) => {
    const { sessionId, senderId: id } = seatedSender(socket);
    live.publish(sessionId, { kind: 'viewer', id, viewing });
  });

  // The host counts beside the leader, since a page also scrolls by itself.
  commands.on('cobrowse.move', inputs.move, ([turn, move], socket) => {
    const { sessionId, senderId, shared } = senderAs(
      ['leaderId', 'hostId'],
      live,
      socket,
      turn,
    );
    if (!shared.paused) {
      live.publish(sessionId, { kind: 'move', turn, move, senderId });
    }
  });

  commands.on('cobrowse.state', inputs.report, async (report, socket) => {
    const { turn, url, document, scrolls, pointer } = report;
    const { sessionId, senderId, shared } = senderAs(
      ['leaderId', 'hostId'],
      live,
      socket,
      turn,
    );
    if (shared.url === url && shared.document === document && !shared.paused) {
      const place = { scrolls, pointer };
      live.publish(sessionId, { kind: 'place', turn, place, senderId });
    } else {
      await control.runStarted(socket, situation => arrive(situation, report));
    }
  });
}
