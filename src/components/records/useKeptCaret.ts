import { type Ref, useLayoutEffect, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { useStore } from 'react-redux';
import { caretOf } from '../../platform/input/caret';
import type { Caret } from '../../platform/types';
import type { AppState } from '../../store';
import { selectSeat } from '../../store/selectors';

export type CaretProps = Pick<
  TextInputProps,
  'selection' | 'onSelectionChange' | 'onFocus' | 'onBlur'
> & { ref?: Ref<TextInput> };

type Call = { sessionId: string; partyName: string };

/** Kept until wrap-up's field is there to take it. */
let left: { sessionId: string; caret: Caret } | null = null;
const listeners = new Set<(call: Call) => void>();

/** A call has ended while its notes were being typed. */
export function onCaretLeft(listener: (call: Call) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** For the notes in a call. If it ends in mid-sentence, they leave their caret for wrap-up. */
export function useLeftCaret(sessionId: string): CaretProps {
  const store = useStore<AppState>();
  const input = useRef<TextInput>(null);
  const field = useRef({ focused: false, caret: { start: 0, end: 0 } }).current;
  useLayoutEffect(() => {
    const partyName = selectSeat(store.getState())?.session.partyName ?? '';
    const box = input.current;
    return () => {
      const state = store.getState();
      const moved = state.desk.link.status === 'refused';
      if (field.focused && !selectSeat(state) && !moved) {
        left = { sessionId, caret: caretOf(box, field.caret) };
        listeners.forEach(listener => listener({ sessionId, partyName }));
      }
    };
  }, [field, sessionId, store]);
  return {
    ref: input,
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
    return onCaretLeft(take);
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
