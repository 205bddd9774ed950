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
export async function removeParticipant(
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

/** POST /sessions/{id}/hold */
export async function postHold(sessionId: string): Promise<void> {
  await http.post(`/sessions/${sessionId}/hold`);
}

/** DELETE /sessions/{id}/hold */
export async function deleteHold(sessionId: string): Promise<void> {
  await http.delete(`/sessions/${sessionId}/hold`);
}

/** PUT /sessions/{id}/aside/{participantId} */
export async function bringAside(
  sessionId: string,
  participantId: string,
): Promise<void> {
  await http.put(`/sessions/${sessionId}/aside/${participantId}`);
}
