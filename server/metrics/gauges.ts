import type { SelectQueryBuilder } from 'kysely';
import { Gauge, type Registry } from 'prom-client';
import { Status } from '../../protocol/agents';
import type { Db } from '../base/db/open';
import type { Tables } from '../base/db/tables';
import type { Context } from '../context';
import { isQueued } from '../queue/order';
import { isPresent } from '../seats/queries';

// Each is read at the scrape, through an index of what is current. None walks through history.

async function count<Table extends keyof Tables>(
  rows: SelectQueryBuilder<Tables, Table, object>,
): Promise<number> {
  const { total } = await rows
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .$castTo<{ total: number }>()
    .executeTakeFirstOrThrow();
  return total;
}

/** For indexes that begin with the organisation. */
const everyOrg = (
  db: Db,
): SelectQueryBuilder<Tables, 'organisations', { id: string }> =>
  db.selectFrom('organisations').select('id');

function countLiveCalls(db: Db): Promise<number> {
  const withSeats = db.selectFrom('seats').select('sessionId').where(isPresent);
  return count(
    db
      .selectFrom('sessions')
      .where('id', 'in', withSeats)
      .where('state', '=', 'live'),
  );
}

async function readOldestEventAge({ db, clock }: Context): Promise<number> {
  const orgs = await db
    .selectFrom('organisations')
    .select(eb =>
      eb
        .selectFrom('webhooks')
        .select(({ fn }) => fn.min('at').as('at'))
        .whereRef('orgId', '=', 'organisations.id')
        .as('at'),
    )
    .execute();
  const now = clock.now();
  return Math.max(0, ...orgs.map(({ at }) => now - (at ?? now))) / 1000;
}

export function addGauges(registry: Registry, context: Context): void {
  const { db, hub } = context;
  function add(name: string, help: string, read: () => Promise<number>): void {
    registry.registerMetric(
      new Gauge({
        name: `video_desk_${name}`,
        help,
        registers: [],
        async collect(): Promise<void> {
          this.set(await read());
        },
      }),
    );
  }

  add(
    'sockets',
    'Sockets open on this node.',
    async () => hub.io.sockets.sockets.size,
  );
  add('waiting_calls', 'Calls in a queue, ringing ones included.', () =>
    count(
      db.selectFrom('stays').where('orgId', 'in', everyOrg(db)).where(isQueued),
    ),
  );
  add('live_calls', 'Calls that were answered and have not ended.', () =>
    countLiveCalls(db),
  );
  add('webhook_backlog', 'Events that have yet to be delivered.', () =>
    count(db.selectFrom('webhooks')),
  );
  add('webhook_oldest_seconds', 'The age of the oldest of those events.', () =>
    readOldestEventAge(context),
  );
  registry.registerMetric(
    new Gauge({
      name: 'video_desk_agents',
      help: 'Agents in each status but Offline.',
      labelNames: ['status'],
      registers: [],
      async collect(): Promise<void> {
        for (const status of Status.options.filter(s => s !== 'offline')) {
          const agents = db
            .selectFrom('agents')
            .where('orgId', 'in', everyOrg(db))
            .where('status', '=', status);
          this.set({ status }, await count(agents));
        }
      },
    }),
  );
}
