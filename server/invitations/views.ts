import type { Invitation } from '../../protocol/sessions';
import { fingerprint } from '../base/secrets';
import type { Change } from '../desk/change';
import type { InvitationRow } from '../schema/tables/calls';

export function invitationView(
  { config, org, salt }: Change,
  invitation: InvitationRow,
): Invitation {
  const { id, displayName, agentId, state, expiresAt, delivery, codeHash } =
    invitation;
  // The code is not stored. One made under another salt still works, but cannot be shown again.
  const code = salt.secretOf(id);
  const link =
    state === 'pending' && fingerprint(code) === codeHash
      ? `${config.publicUrl}/join/${org.slug}#invite=${code}`
      : null;
  return { id, displayName, agentId, state, expiresAt, delivery, link };
}
