import { randomUUID } from 'node:crypto';
import { periods } from '../../protocol/limits';
import type { VisitorPass } from '../../protocol/queue';
import { maybeRow, type Param } from '../base/db/prepared';
import { insertRow } from '../base/db/rows';
import { fingerprint, randomToken } from '../base/secrets';
import type { Change } from '../desk/change';
import { addCustomer } from './customers';

export const findVisitByHash = maybeRow((db, tokenHash: Param<string>) =>
  db
    .selectFrom('visits')
    .select(['id', 'orgId'])
    .where('tokenHash', '=', tokenHash),
);

/**
 * Calls `admit` with a new visit's token, unless the request is a repeat. With a retry key the
 * token follows from the request, so a repeat finds the first pass.
 */
export async function admitOnce(
  { tx }: Change,
  request: { retryKey?: string },
  admit: (token: string) => Promise<VisitorPass>,
): Promise<VisitorPass> {
  if (!request.retryKey) {
    return admit(randomToken());
  }
  const token = fingerprint(JSON.stringify(request));
  const visit = await findVisitByHash(tx, fingerprint(token));
  return visit ? { id: visit.id, token } : admit(token);
}

type Visitor = {
  name: string;
  language?: string;
  customerId?: string | null;
  linkId?: string;
};

/** A typed name never joins two visits, so without a `customerId` each is a new customer's. */
export async function beginVisit(
  change: Change,
  { name, language, customerId, linkId }: Visitor,
  token: string,
): Promise<VisitorPass> {
  const { tx, org, now } = change;
  const id = randomUUID();
  await insertRow(tx, 'visits', {
    id,
    orgId: org.id,
    customerId: customerId ?? (await addCustomer(change, name, id)),
    linkId,
    tokenHash: fingerprint(token),
    displayName: name,
    language: language ?? null,
    connectBy: now + periods.firstConnection,
  });
  return { id, token };
}
