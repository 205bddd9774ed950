import type { CallRecord } from '../../protocol/records';
import { type Draft, draftChanged, type Save } from '../store/notes';
import { useAppDispatch, useAppSelector, useMe } from './useStore';

export const BLANK_DRAFT: Draft = { outcome: null, notes: '', baseVersion: 0 };

/** A call's notes as last typed on this device, or else `start`. Each change is stored at once. */
export function useDraft(
  sessionId: string,
  start: Draft,
): [Draft, (change: Partial<Draft>) => void] {
  const dispatch = useAppDispatch();
  const draft =
    useAppSelector(
      ({ notes }) => notes.drafts[sessionId] ?? notes.outbox[sessionId],
    ) ?? start;
  const { outcome, notes, baseVersion, followUp } = draft;
  return [
    draft,
    change =>
      dispatch(
        draftChanged({
          sessionId,
          draft: { outcome, notes, baseVersion, followUp, ...change },
        }),
      ),
  ];
}

/** What this device holds of a record, and the server does not. Nothing, of a colleague's. */
export function useUnsent({ sessionId, agentId }: CallRecord): {
  queued?: Save;
  draft?: Draft;
} {
  const isOwn = useMe().id === agentId;
  const queued = useAppSelector(({ notes }) => notes.outbox[sessionId]);
  const draft = useAppSelector(({ notes }) => notes.drafts[sessionId]);
  return isOwn ? { queued, draft } : {};
}
