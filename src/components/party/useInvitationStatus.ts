import { useTranslation } from 'react-i18next';
import type { Invitation } from '../../../protocol/sessions';
import { missOf } from './rules';
import { useTimeLeft } from './useTimeLeft';

/** Where an invitation stands, with the time it has left. */
export function useInvitationStatus(invitation?: Invitation): string {
  const { t } = useTranslation('party');
  const time = useTimeLeft(invitation?.expiresAt ?? null);
  if (!invitation) {
    return '';
  }
  const open = invitation.agentId ? 'ringing' : 'waiting';
  return t(`invitation.${missOf(invitation) ?? open}`, { time });
}
