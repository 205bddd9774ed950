import { randomUUID } from 'node:crypto';
import { CLINIC, listSites, snapshotOf } from '../../cobrowse/testing/calls';
import { connected, type Row, seated } from './rows';
import { SITE, type World } from './world';

const inCall =
  (more = (_world: World) => ({})) =>
  (world: World) => ({ body: { sessionId: world.sessionId, ...more(world) } });
const just = (body: unknown) => () => ({ body });

/** In the world, the agent hosts and leads the co-browse. */
export const commands: Record<string, Row> = {
  heartbeat: [connected],
  signal: [
    seated,
    w => ({
      body: {
        room: w.sessionId,
        to: w.customerSeatId,
        data: { candidate: '' },
      },
    }),
  ],
  'ice.renew': [[...seated, 'otherAgent', 'otherCustomer']],
  chat: [seated, inCall(() => ({ id: randomUUID(), text: 'Hi' }))],
  'chat.sync': [seated, inCall()],
  'hold.confirm': [seated, just({ rev: 1 })],
  'share.sync': [seated, inCall()],
  'share.item': [['agent'], inCall(w => ({ contentId: w.contentId }))],
  'share.open': [['agent'], inCall(w => ({ id: w.sharedLinkId }))],
  'share.close': [['agent'], inCall(w => ({ id: w.sharedPdfId }))],
  'share.link': [['customer', 'guest'], inCall(() => ({ url: `${SITE}more` }))],
  'share.page': [seated, inCall(w => ({ id: w.sharedPdfId, page: 2 }))],
  point: [['agent'], inCall(w => ({ ownerId: w.customerSeatId, x: 0, y: 0 }))],
  'photo.ask': [['agent'], inCall(w => ({ ownerId: w.customerSeatId }))],
  'photo.answer': [seated, inCall(() => ({ state: 'declined' }))],
  'spotlight.sync': [seated],
  'spotlight.screen': [seated, just({ sharing: true })],
  'spotlight.seen': [seated, just({ since: 1, seen: true })],
  'cobrowse.join': [seated],
  'cobrowse.open': [['agent'], just({ url: `${SITE}more` })],
  'cobrowse.answer': [['agent'], just({ url: SITE, allow: true })],
  'cobrowse.step': [['agent'], just({ by: 0 })],
  'cobrowse.lead': [
    ['agent', 'customer'],
    w => ({ body: { leaderId: w.customerSeatId } }),
  ],
  'cobrowse.pause': [['agent'], ({ turn }) => ({ body: { turn } })],
  'cobrowse.viewport': [['customer'], just({ width: 400, height: 700 })],
  'cobrowse.status': [seated, just({ viewing: 'following' })],
  'cobrowse.move': [['agent'], ({ turn }) => ({ body: [turn, null] })],
  'cobrowse.state': [
    ['agent'],
    ({ turn }) => ({
      body: {
        turn,
        url: SITE,
        document: 'one',
        replace: false,
        scrolls: [],
        pointer: null,
      },
    }),
  ],
  'cobrowse.consent': [['agent'], just({ load: 1, agree: true })],
  'cobrowse.tab': [
    ['customer'],
    async ({ server }) => {
      await listSites(server, CLINIC);
      return { body: { site: CLINIC } };
    },
  ],
  'cobrowse.reopen': [['agent']],
  'cobrowse.vet': [
    ['agent'],
    async ({ callers }) => {
      // An address that needs no look-up.
      await callers.agent.ask('cobrowse.open', { url: 'https://127.0.0.1/' });
      return { body: {} };
    },
  ],
  'cobrowse.chunk': [['agent'], just(snapshotOf('one'))],
  'cobrowse.assets': [
    ['agent'],
    just({ type: 'assets', assets: [], traits: [] }),
  ],
  'cobrowse.happened': [['agent'], just({ happening: 'dialog' })],
  'cobrowse.behind': [seated],
  'cobrowse.input': [
    ['agent'],
    ({ turn }) => ({ body: [turn, { stream: 'one', node: 1, kind: 'focus' }] }),
  ],
  'cobrowse.stop': [seated],
};
