import { randomUUID } from 'node:crypto';
import type { VisitorPass } from '../../protocol/queue';
import { findVisitorByHash } from '../auth/identify';
import { insertRow } from '../db/rows';
import type { Change } from '../desk/change';
import { fingerprint, randomToken } from '../secrets';

/** A visitor's token. With a retry key it follows from the request, and so is the same on a repeat. */
export function tokenFor(request: { retryKey?: string }): string {
  return request.retryKey
    ? fingerprint(JSON.stringify(request))
    : randomToken();
}

export async function findPass(
  { tx }: Change,
  token: string,
): Promise<VisitorPass | undefined> {
  const visitor = await findVisitorByHash(tx, fingerprint(token));
  return visitor && { id: visitor.id, token };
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
