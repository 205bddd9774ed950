import type { NotesKey, Revocation } from '../../protocol/auth';
import { http } from './client';

/** POST /auth/revoke */
export async function postRevocation(revocation: Revocation): Promise<void> {
  await http.post('/auth/revoke', revocation);
}

/** POST /auth/sign-out-everywhere */
export async function postSignOutEverywhere(): Promise<void> {
  await http.post('/auth/sign-out-everywhere', {});
}

/** GET /notes-keys/{id} */
export async function getNotesKey(id: string): Promise<NotesKey> {
  return (await http.get(`/notes-keys/${id}`)).data;
}

/** POST /notes-keys */
export async function postNotesKey(agentId: string): Promise<NotesKey> {
  return (await http.post('/notes-keys', { agentId })).data;
}
