import { Refusal } from '../../protocol/errors';
import type { VisitorPass } from '../../protocol/queue';
import type { Redemption } from '../../protocol/sessions';
import type { Db } from '../base/db/open';
import { updateRow } from '../base/db/rows';
import { fingerprint } from '../base/secrets';
import type { Context } from '../context';
import { deliverLink } from '../delivery/courier';
import type { Change } from '../desk/change';
import { getOrg } from '../desk/organisation';
import type { InvitationRow } from '../schema/tables/calls';
import { getSession } from '../seats/queries';
import { seatVisitor } from '../seats/take';
import { admitOnce, beginVisit } from '../visits/passes';
import { getVisit } from '../visits/visits';
import { getInvitation, takeInvitation } from './end';
import type { Issued } from './invite';
import { mayComeBack, readmit } from './readmit';

type Link = InvitationRow & { organisationName: string };

export function getInvitationByCode(db: Db, code: string): Promise<Link> {
  return db
    .selectFrom('invitations')
    .innerJoin('organisations', 'organisations.id', 'invitations.orgId')
    .selectAll('invitations')
    .select('organisations.name as organisationName')
    .where('codeHash', '=', fingerprint(code))
    .executeTakeFirstOrThrow(() => new Refusal('link_unknown'));
}

/** The invitation behind a link that still works. */
export async function getOpenInvitation(
  db: Db,
  code: string,
  now: number,
): Promise<Link> {
  const invitation = await getInvitationByCode(db, code);
  const { state, sessionId, expiresAt } = invitation;
  if (state === 'expired' || (expiresAt !== null && expiresAt <= now)) {
    throw new Refusal('link_expired');
  }
  if ((await getSession(db, sessionId)).endedAt !== null) {
    throw new Refusal('link_call_ended');
  }
  if (state === 'cancelled') {
    throw new Refusal('link_cancelled');
  }
  if (state !== 'pending' && !(await mayComeBack(db, invitation))) {
    throw new Refusal('link_used');
  }
  return invitation;
}

export function redeemLink(
  change: Change,
  redemption: Redemption,
): Promise<VisitorPass> {
  return admitOnce(change, redemption, async token => {
    const invitation = await getOpenInvitation(
      change.tx,
      redemption.code,
      change.now,
    );
    const { id, sessionId, displayName, kind, contactId, visitId } = invitation;
    if (visitId) {
      return readmit(change, sessionId, { id: visitId, token });
    }
    const { customerId } = invitation;
    const pass = await beginVisit(
      change,
      { name: displayName, customerId },
      token,
    );
    await takeInvitation(change, invitation);
    await updateRow(change.tx, 'invitations', id, { visitId: pass.id });
    const visit = await getVisit(change.tx, pass.id);
    await seatVisitor(change, sessionId, visit, { kind, refId: contactId });
    return pass;
  });
}

async function deliver(
  { db, desk, config, log }: Context,
  id: string,
  link: string,
  address: string,
  language: string | undefined,
): Promise<void> {
  const { orgId, sessionId, inviterName, displayName, expiresAt } =
    await getInvitation(db, id);
  const org = await getOrg(db, orgId);
  const delivery = await deliverLink(config, org, {
    address,
    language,
    link,
    inviterName,
    displayName,
    expiresAt,
  }).then(
    () => 'sent' as const,
    (error: Error & { code?: string }) => {
      // Only the code is logged: a mail server's reply quotes the address.
      log.warn(
        { invitationId: id, cause: error.code ?? error.name },
        'a link was not delivered',
      );
      return 'failed' as const;
    },
  );
  await desk.run(orgId, async change => {
    await updateRow(change.tx, 'invitations', id, { delivery });
    change.sessions.add(sessionId);
  });
}

/** Sends a link in the background; the session then shows whether it went. */
export function sendLink(
  context: Context,
  { invitation, sendTo }: Issued,
  language: string | undefined,
): void {
  if (invitation.link && sendTo) {
    deliver(context, invitation.id, invitation.link, sendTo, language).catch(
      (error: unknown) =>
        context.log.error({ err: error }, 'a delivery was not recorded'),
    );
  }
}
