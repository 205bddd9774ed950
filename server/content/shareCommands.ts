import { contentLimits } from '../../protocol/contentLimits';
import { Refusal } from '../../protocol/errors';
import {
  InSession,
  ItemInSession,
  LibraryShare,
  LinkShare,
  PageTurn,
} from '../../protocol/share';
import type { Principal } from '../base/principal';
import type { CommandTable } from '../base/sockets/commands';
import type { DeskSocket } from '../base/sockets/hub';
import type { Context } from '../context';
import { getOrg } from '../desk/organisation';
import { getOwnSeat } from '../seats/queries';
import { runSeated } from '../seats/seated';
import { assertReachesMainRoom } from '../seats/tell';
import { listShared } from './access';
import {
  closeForAll,
  getItemInCall,
  shareOnce,
  shareFromLibrary,
  showToAll,
  turnPage,
} from './sharing';
import { sharedView } from './views';

function agentOn({ data: { principal } }: DeskSocket): Principal {
  if (principal.kind !== 'agent') {
    throw new Refusal('forbidden');
  }
  return principal;
}

/** Everyone has the same documents open, so nobody aside changes them. */
const runForAll: typeof runSeated = (desk, principal, sessionId, command) =>
  runSeated(desk, principal, sessionId, (change, seat) => {
    assertReachesMainRoom(seat);
    return command(change, seat);
  });

export function shareCommands(
  commands: CommandTable,
  { db, desk, config }: Context,
): void {
  commands.on('share.sync', InSession, async ({ sessionId }, { data }) => {
    await getOwnSeat(db, data.principal.id, sessionId);
    // Read first, so that the items are at least as new as the revision says.
    const { revision } = await getOrg(db, data.principal.orgId);
    const rows = await listShared(db, data.principal, sessionId);
    return {
      sessionId,
      rev: revision,
      items: rows.map(row => sharedView(config, row)),
      shownId: rows.find(({ shown }) => shown)?.id ?? null,
    };
  });

  commands.on('share.item', LibraryShare, ({ sessionId, contentId }, socket) =>
    runForAll(desk, agentOn(socket), sessionId, (change, seat) =>
      shareFromLibrary(change, seat, contentId),
    ),
  );

  for (const [name, act] of [
    ['share.open', showToAll],
    ['share.close', closeForAll],
  ] as const) {
    commands.on(name, ItemInSession, ({ sessionId, id }, socket) =>
      runForAll(desk, agentOn(socket), sessionId, async (change, seat) =>
        act(change, await getItemInCall(change.tx, seat, id)),
      ),
    );
  }

  commands.on('share.link', LinkShare, async ({ sessionId, url }, { data }) => {
    const title = url
      .replace(/^https:\/\/|\/$/g, '')
      .slice(0, contentLimits.titleLength);
    await runSeated(desk, data.principal, sessionId, (change, seat) => {
      if (seat.kind === 'agent') {
        throw new Refusal('forbidden');
      }
      return shareOnce(change, seat, { title, type: 'link', url });
    });
  });

  commands.on(
    'share.page',
    PageTurn,
    ({ sessionId, id, page, scroll }, { data }) =>
      runForAll(desk, data.principal, sessionId, async (change, seat) =>
        turnPage(
          change,
          await getItemInCall(change.tx, seat, id),
          page,
          scroll,
        ),
      ),
  );
}
