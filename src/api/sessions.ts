import type {
  NewInvitation,
  NewOutboundCall,
  NewTransfer,
} from '../../protocol/sessions';
import { http } from './client';

// Each of these changes the session, which then arrives whole over the socket.

/** POST /calls/outbound */
export async function placeCall(callee: NewOutboundCall): Promise<void> {
  await http.post('/calls/outbound', callee);
}

/** POST /sessions/{id}/invite */
export async function invite(
  sessionId: string,
  invitee: NewInvitation,
): Promise<void> {
  await http.post(`/sessions/${sessionId}/invite`, invitee);
}

/** DELETE /sessions/{id}/invitations/{invitationId} */
export async function cancelInvitation(
  sessionId: string,
  invitationId: string,
): Promise<void> {
  await http.delete(`/sessions/${sessionId}/invitations/${invitationId}`);
}

/** DELETE /sessions/{id}/participants/{participantId} */
export async function removeGuest(
  sessionId: string,
  participantId: string,
): Promise<void> {
  await http.delete(`/sessions/${sessionId}/participants/${participantId}`);
}

/** POST /sessions/{id}/transfer */
export async function startTransfer(
  sessionId: string,
  transfer: NewTransfer,
): Promise<void> {
  await http.post(`/sessions/${sessionId}/transfer`, transfer);
}

/** DELETE /sessions/{id}/transfer */
export async function cancelTransfer(sessionId: string): Promise<void> {
  await http.delete(`/sessions/${sessionId}/transfer`);
}
