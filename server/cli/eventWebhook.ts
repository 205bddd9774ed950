import { InvalidArgumentError } from 'commander';
import type { Db } from '../base/db/open';
import { Sender } from '../webhooks/sender';
import { assertDatabaseExists, type Settings, withConnection } from './options';
import { isSecure } from './settings';

type EventWebhook = { id: string; slug: string; url: string };

export function parseEventWebhook(text: string): string {
  const url = URL.parse(text);
  if (!url || !isSecure(text) || url.username || url.password) {
    throw new InvalidArgumentError(
      'Give an https:// address, without a user name (http:// will do for localhost).',
    );
  }
  return url.href;
}

/** What the receiver has failed to take, if anything. */
export async function describeFailures(
  db: Db,
  orgId: string,
): Promise<string | undefined> {
  const failed = db
    .selectFrom('webhooks')
    .where('orgId', '=', orgId)
    .where('failures', '>', 0);
  const { count, since } = await failed
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.min('at').as('since'),
    ])
    .executeTakeFirstOrThrow();
  const newest = await failed
    .select('cause')
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (
    newest &&
    `${count} to be tried again, the oldest from ${new Date(
      since,
    ).toISOString()}. ${newest.cause}`
  );
}

export async function listEventWebhooks(
  settings: Settings,
): Promise<EventWebhook[]> {
  assertDatabaseExists(settings);
  return withConnection(settings, db =>
    db
      .selectFrom('organisations')
      .select(['id', 'slug', 'eventWebhookUrl as url'])
      .where('eventWebhookUrl', 'is not', null)
      .$castTo<EventWebhook>()
      .orderBy('slug')
      .execute(),
  );
}

/** Any answer to a HEAD shows that the address is allowed, and that its certificate holds. */
export async function checkEventWebhook(
  settings: Settings,
  { id, url }: EventWebhook,
): Promise<string> {
  await new Sender(settings).send('HEAD', url);
  const failures = await withConnection(settings, db =>
    describeFailures(db, id),
  );
  if (failures) {
    throw new Error(failures);
  }
  return 'it answers, and no event waits for another try';
}
