import { type Draft, draftChanged } from '../store/notes';
import { useAppDispatch, useAppSelector } from './useStore';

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
