import type { TextInput } from 'react-native';
import type { Caret } from '../types';

/** A browser reports the caret a moment after the key, so the field is asked. */
export function caretOf(field: TextInput | null, reported: Caret): Caret {
  const box = field as HTMLTextAreaElement | null;
  return box ? { start: box.selectionStart, end: box.selectionEnd } : reported;
}
