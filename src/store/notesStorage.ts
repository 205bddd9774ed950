import type { NotesKey } from '../../protocol/auth';
import { getNotesKey, postNotesKey } from '../api/signIn';
import * as credentials from '../platform/signIn/credentials';
import { connectionLog } from '../utils/connectionLog';
import { isSealed, seal, unseal } from '../utils/seal';
import { storage } from '../utils/storage';
import type { AppThunk } from '.';
import { type Notes, notesRestored } from './notes';

// Notes are sealed with a key that the server gives to their writer alone, and that the device
// keeps only with their tokens. They are plain only where a release before sealing wrote them,
// or while a device that such a release signed in has yet to reach the server.

const PLACE = /^([^.]+)\.(?:(drafts|outbox)\.(.+)|leaving)$/;

type Place = { name: string; agentId: string; part?: string; id?: string };

async function places(): Promise<Place[]> {
  return (await storage.keys()).flatMap(name => {
    const [, agentId, part, id] = PLACE.exec(name) ?? [];
    return agentId ? [{ name, agentId, part, id }] : [];
  });
}

function write(name: string, value: unknown, key?: NotesKey): Promise<void> {
  return storage.write(name, value && key ? seal(value, key) : value);
}

/** The agent's own key has their id. Undefined if the server has never been asked, and cannot be. */
export async function ownNotesKey(
  agentId: string,
): Promise<NotesKey | undefined> {
  return (
    credentials.notesKey() ??
    getNotesKey(agentId)
      .then(credentials.keepNotesKey)
      .catch(() => undefined)
  );
}

/** Reads one value, and leaves it sealed with the agent's own key if it was not. */
async function open(name: string, own?: NotesKey): Promise<unknown> {
  const stored = await storage.read(name);
  if (isSealed(stored) && stored.keyId === own?.id) {
    return unseal(stored, own);
  }
  const value = isSealed(stored)
    ? unseal(stored, await getNotesKey(stored.keyId))
    : stored;
  if (value && own) {
    // A full disk must not keep the agent from their notes.
    await write(name, value, own).catch(() => {});
  }
  return value;
}

export const restoreNotes =
  (agentId: string): AppThunk<Promise<void>> =>
  async dispatch => {
    const key = await ownNotesKey(agentId);
    const notes: Notes = { drafts: {}, outbox: {}, leaving: null };
    for (const { name, part, id = '', ...place } of await places()) {
      if (place.agentId !== agentId) {
        continue;
      }
      const value = await open(name, key);
      if (!value) {
        connectionLog.add('device', 'stored notes could not be opened');
      } else if (part === 'drafts' || part === 'outbox') {
        Object.assign(notes[part], { [id]: value });
      } else {
        Object.assign(notes, { leaving: value });
      }
    }
    dispatch(notesRestored(notes));
  };

/** Seals the plain notes that colleagues left here, each with a key that only its writer gets again. */
export async function sealColleaguesNotes(ownId: string): Promise<void> {
  for (const { name, agentId } of await places()) {
    const value = agentId !== ownId && (await storage.read(name));
    if (value && !isSealed(value)) {
      await postNotesKey(agentId)
        .then(key => write(name, value, key))
        .catch(() => {});
    }
  }
}

/**
 * Writes what changed. Each call has places of its own, so a second tab cannot undo this one's
 * work, and a save is on the disk before its draft is erased.
 */
export async function storeNotes(
  agentId: string,
  before: Notes,
  after: Notes,
  key: NotesKey | undefined,
): Promise<void> {
  for (const part of ['outbox', 'drafts'] as const) {
    for (const id of Object.keys({ ...before[part], ...after[part] })) {
      if (before[part][id] !== after[part][id]) {
        await write(`${agentId}.${part}.${id}`, after[part][id], key);
      }
    }
  }
  if (before.leaving !== after.leaving) {
    await write(`${agentId}.leaving`, after.leaving, key);
  }
}
