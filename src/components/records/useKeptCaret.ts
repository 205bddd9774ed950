import { type Ref, useLayoutEffect, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { useStore } from 'react-redux';
import type { AppState } from '../../store';
import { selectSeat } from '../../store/selectors';

type Caret = { start: number; end: number };
export type CaretProps = Pick<
  TextInputProps,
  'selection' | 'onSelectionChange' | 'onFocus' | 'onBlur'
> & { ref?: Ref<TextInput> };

/** Whichever of the two fields comes second completes the hand-over. */
let left: { sessionId: string; caret: Caret } | null = null;
const takers = new Set<() => void>();

/** For the notes in a call. If it ends in mid-sentence, they leave their caret for wrap-up. */
export function useLeftCaret(sessionId: string): CaretProps {
  const store = useStore<AppState>();
  const field = useRef({ focused: false, caret: { start: 0, end: 0 } }).current;
  useLayoutEffect(
    () => () => {
      if (field.focused && !selectSeat(store.getState())) {
        left = { sessionId, caret: field.caret };
        takers.forEach(take => take());
      }
    },
    [field, sessionId, store],
  );
  return {
    onFocus: () => (field.focused = true),
    onBlur: () => (field.focused = false),
    onSelectionChange: ({ nativeEvent }) =>
      (field.caret = nativeEvent.selection),
  };
}

/** For the notes in wrap-up, which take the focus only from someone who was typing. */
export function useTakenCaret(sessionId: string): CaretProps {
  const input = useRef<TextInput>(null);
  const [selection, setSelection] = useState<Caret>();
  useLayoutEffect(() => {
    const take = (): void => {
      if (left?.sessionId === sessionId) {
        setSelection(left.caret);
        left = null;
      }
    };
    take();
    takers.add(take);
    return () => void takers.delete(take);
  }, [sessionId]);
  useLayoutEffect(() => {
    if (selection) {
      input.current?.focus();
    }
  }, [selection]);
  return {
    ref: input,
    selection,
    onSelectionChange: () => setSelection(undefined),
  };
}
