import type { Context } from '../context';
import { getOrg } from '../desk/organisation';
import type { OrgRow } from '../schema/tables/desk';
import type { WebhookRow } from '../schema/tables/webhooks';
import { buildBody } from './bodies';
import {
  deleteEvents,
  findDueOrgIds,
  storeTries,
  takeDue,
  type Try,
} from './rows';
import { Sender } from './sender';
import { signedHeaders } from './signature';

const TICK_MS = 1000;
const HOUR_MS = 60 * 60_000;
const KEPT_MS = 7 * 24 * HOUR_MS;

/** Sends the stored events, each organisation's apart from the others' and from the desk. Returns what stops it. */
export function deliverWebhooks(context: Context): () => Promise<void> {
  const { db, clock, log } = context;
  const sender = new Sender(context.config);
  const running = new Map<string, Promise<void>>();
  const startedAt = clock.now();
  let isStopping = false;

  async function post(org: OrgRow, row: WebhookRow): Promise<void> {
    const { eventWebhookUrl: url, eventWebhookSecret: secret } = org;
    const body = await buildBody(db, org.slug, row);
    if (!url || !secret || !body) {
      return;
    }
    if (isStopping) {
      throw new Error('The server stopped.');
    }
    // The receiver compares this time with its own.
    const sentAt = clock.now() + clock.drift();
    const headers = {
      'content-type': 'application/json',
      ...signedHeaders(secret, row.id, sentAt, body),
    };
    const status = await sender.send('POST', url, headers, body);
    if (status < 200 || status > 299) {
      throw new Error(`It answered with status ${status}.`);
    }
  }

  async function tryDue(orgId: string): Promise<Try[]> {
    const rows = await takeDue(db, orgId, clock.now());
    const org = await getOrg(db, orgId);
    const tries = await Promise.all(
      rows.map(row =>
        post(org, row).then(
          () => ({ row, failure: null }),
          ({ message }: Error) => ({ row, failure: message }),
        ),
      ),
    );
    // Being cut off by our own shutdown is no failure of the receiver's.
    const counted = tries.filter(({ failure }) => !(failure && isStopping));
    await storeTries(db, counted, clock.now());
    return counted;
  }

  /** Goes on while the receiver takes any. One that takes none is left alone until the next tick. */
  async function drain(orgId: string): Promise<void> {
    let tries: Try[];
    do {
      tries = await tryDue(orgId);
      const cause = tries.find(({ failure }) => failure)?.failure;
      if (cause) {
        log.warn({ orgId, cause }, 'the event webhook failed');
      }
    } while (!isStopping && tries.some(({ failure }) => failure === null));
    // Events that grew old in an outage of our own get an hour of tries first.
    const hasHadTime = clock.now() - startedAt >= HOUR_MS;
    if (!isStopping && tries.length > 0 && hasHadTime) {
      const lost = await deleteEvents(db, orgId, clock.now() - KEPT_MS);
      if (lost > 0) {
        log.error({ orgId, lost }, 'events were given up after a week');
      }
    }
  }

  const report = (error: unknown): void =>
    log.error({ err: error }, 'events were not sent');

  async function tick(): Promise<void> {
    for (const id of await findDueOrgIds(db, clock.now())) {
      if (!running.has(id)) {
        const drained = drain(id).catch(report);
        running.set(
          id,
          drained.finally(() => running.delete(id)),
        );
      }
    }
  }

  const stopTicking = clock.repeat(TICK_MS, () => tick().catch(report));
  return async () => {
    await stopTicking();
    isStopping = true;
    sender.close();
    await Promise.all(running.values());
  };
}
