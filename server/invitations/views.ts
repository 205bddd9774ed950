import type { Invitation } from '../../protocol/sessions';
import type { Change } from '../desk/change';
import type { InvitationRow } from '../schema/tables/calls';

export function invitationView(
  { config, org }: Change,
  invitation: InvitationRow,
): Invitation {
  const { id, displayName, agentId, state, expiresAt, delivery, code } =
    invitation;
  const link =
    code && state === 'pending'
      ? `${config.publicUrl}/join/${org.slug}#invite=${code}`
      : null;
  return { id, displayName, agentId, state, expiresAt, delivery, link };
}
