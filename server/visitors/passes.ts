import { randomUUID } from 'node:crypto';
import type { VisitorPass } from '../../protocol/queue';
import { findVisitorByHash } from '../accounts/identify';
import { insertRow } from '../base/db/rows';
import { fingerprint, randomToken } from '../base/secrets';
import type { Change } from '../desk/change';

/**
 * Calls `admit` with a new visitor's token, unless the request is a repeat. With a retry key the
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
  const visitor = await findVisitorByHash(tx, fingerprint(token));
  return visitor ? { id: visitor.id, token } : admit(token);
}

export async function createVisitor(
  { tx, org }: Change,
  displayName: string,
  token: string,
): Promise<VisitorPass> {
  const id = randomUUID();
  await insertRow(tx, 'visitors', {
    id,
    orgId: org.id,
    tokenHash: fingerprint(token),
    displayName,
  });
  return { id, token };
}
