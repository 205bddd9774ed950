import { t } from 'i18next';
import pLimit from 'p-limit';
import { notesKey } from '../../platform/signIn/credentials';
import { connectionLog } from '../../utils/connectionLog';
import type { Notes } from '../notes';
import { ownNotesKey, sealColleaguesNotes, storeNotes } from '../notesStorage';
import { selectOnline } from '../selectors';
import { toastShown } from '../toast';
import type { Scope } from './Scope';

/** Puts each change to the notes on the disk, in order, under the agent who made it. */
export function keepNotes(scope: Scope): void {
  const { profile } = scope.state.auth;
  if (!profile) {
    return;
  }
  let key = notesKey();
  let stored = scope.state.notes;
  const inTurn = pLimit(1);

  const store = (notes: Notes, before?: Notes): void => {
    // A sign-out empties the store, which is no reason to empty the disk.
    if (scope.state.auth.profile !== profile) {
      return;
    }
    void inTurn(async () => {
      try {
        await storeNotes(profile.id, before ?? stored, notes, key);
        stored = notes;
      } catch {
        connectionLog.add('device', 'notes could not be stored');
        scope.dispatch(toastShown(t('notStored', { ns: 'records' })));
      }
    });
  };

  scope.watch(
    state => state.notes,
    notes => store(notes),
  );
  scope.when(selectOnline, async () => {
    if (!key) {
      key = await ownNotesKey(profile.id);
      // All that was written without the key is written again.
      store(scope.state.notes, { drafts: {}, outbox: {}, leaving: null });
    }
    await sealColleaguesNotes(profile.id);
  });
}
