import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { onCaretLeft } from '../components/records/useKeptCaret';
import { useAppSelector } from '../hooks';
import { selectSeat, selectWrapUp } from '../store/selectors';

/** Opens the wrap-up form once for each call that ends, however it ends. */
export function WrapUpOpener(): null {
  const navigation = useNavigation();
  const inCall = useAppSelector(state => selectSeat(state) !== null);
  const wrapUp = useAppSelector(
    state => selectWrapUp(state) ?? state.desk.lostCall,
  );
  // After a restart, the server may not have heard yet of notes that were already saved here.
  const saved = useAppSelector(
    ({ notes }) => wrapUp !== null && wrapUp.sessionId in notes.outbox,
  );
  const openedFor = useRef<string>(null);

  useEffect(() => {
    if (inCall) {
      openedFor.current = null;
    } else if (wrapUp && openedFor.current !== wrapUp.sessionId) {
      openedFor.current = wrapUp.sessionId;
      if (!saved) {
        navigation.navigate('WrapUp', wrapUp);
      }
    }
  }, [navigation, inCall, wrapUp, saved]);

  // The wrap-up's details come a message after the call's end, and keys would be lost meanwhile.
  useEffect(
    () =>
      onCaretLeft(call => navigation.navigate('WrapUp', call, { merge: true })),
    [navigation],
  );

  return null;
}
