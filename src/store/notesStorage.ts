import { storage } from '../utils/storage';
import type { AppThunk } from '.';
import {
  type Draft,
  type Leaving,
  type Notes,
  notesRestored,
  type Save,
} from './notes';

export const restoreNotes =
  (agentId: string): AppThunk<Promise<void>> =>
  async dispatch => {
    const [drafts, outbox, leaving] = await Promise.all([
      storage.readUnder<Draft>(`${agentId}.drafts.`),
      storage.readUnder<Save>(`${agentId}.outbox.`),
      storage.read<Leaving>(`${agentId}.leaving`),
    ]);
    dispatch(notesRestored({ drafts, outbox, leaving }));
  };

/**
 * Writes what changed. Each call has keys of its own, so a second tab cannot undo this one's
 * work, and a save is on the disk before its draft is erased.
 */
export async function storeNotes(
  agentId: string,
  before: Notes,
  after: Notes,
): Promise<void> {
  for (const part of ['outbox', 'drafts'] as const) {
    for (const sessionId of Object.keys({ ...before[part], ...after[part] })) {
      if (before[part][sessionId] !== after[part][sessionId]) {
        await storage.write(
          `${agentId}.${part}.${sessionId}`,
          after[part][sessionId],
        );
      }
    }
  }
  if (before.leaving !== after.leaving) {
    await storage.write(`${agentId}.leaving`, after.leaving);
  }
}
