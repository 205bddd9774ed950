import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppDispatch, useAppSelector, useBackButton } from '../../hooks';
import { mediaRoom } from '../../media';
import { keyboardIsOnButton, onTabKey } from '../../platform/input/keys';
import { steppedBack } from '../../store/callView';
import { selectOnline } from '../../store/selectors';

const REVEAL_MS = 3000;

type CallChrome = { fullscreen: boolean; shown: boolean; reveal: () => void };

/** Whether the header and the controls show, and what Tab, Back or Escape does to them. */
export function useCallChrome(inCall: boolean, ringing: boolean): CallChrome {
  const dispatch = useAppDispatch();
  const fullscreen = useAppSelector(state => state.callView.fullscreen);
  const online = useAppSelector(selectOnline);
  const [revealed, setRevealed] = useState(false);
  const timer = useRef<ReturnType<typeof setInterval>>(undefined);

  const reveal = useCallback(() => {
    if (fullscreen) {
      clearInterval(timer.current);
      timer.current = setInterval(() => {
        // Hiding the controls would take the focus from someone who is using them.
        if (!keyboardIsOnButton()) {
          clearInterval(timer.current);
          setRevealed(false);
        }
      }, REVEAL_MS);
      setRevealed(true);
    }
  }, [fullscreen]);

  useEffect(() => {
    const stopTaps = mediaRoom.on('tap', reveal);
    const stopTabs = onTabKey(reveal);
    return () => {
      stopTaps();
      stopTabs();
      clearInterval(timer.current);
      setRevealed(false);
    };
  }, [reveal]);

  // The keyboard would cover the sheet. What was being typed stays in its field.
  useEffect(() => {
    if (ringing) {
      Keyboard.dismiss();
    }
  }, [ringing]);

  // Back steps out of fullscreen or a panel, and never out of the call.
  useBackButton(inCall || ringing, () => dispatch(steppedBack()));

  // While reconnecting there is no picture to enjoy, and End must be in reach.
  return { fullscreen, shown: !fullscreen || revealed || !online, reveal };
}
