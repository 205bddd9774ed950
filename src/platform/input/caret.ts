import type { TextInput } from 'react-native';
import type { Caret } from '../types';

/** A tablet's field cannot be asked, so what it last reported stands. */
export function caretOf(_field: TextInput | null, reported: Caret): Caret {
  return reported;
}
