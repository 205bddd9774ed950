import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useAppDispatch } from '../../hooks';
import { previewPlaced } from '../../store/callView';

const MEASURE_EVERY_MS = 100;

/** Turns the camera's preview on, and holds the stage over this view, while its screen is in focus. */
export function StageSlot({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const slot = useRef<View>(null);

  useEffect(() => {
    if (!focused) {
      return;
    }
    let placed: string | null = '';
    // A view is not told when its parent scrolls or a banner pushes it down.
    const timer = setInterval(() => {
      slot.current?.measureInWindow((left, top, width, height) => {
        const place = [left, top, width, height].join();
        if (placed !== null && place !== placed) {
          placed = place;
          dispatch(previewPlaced({ left, top, width, height }));
        }
      });
    }, MEASURE_EVERY_MS);
    return () => {
      placed = null;
      clearInterval(timer);
      dispatch(previewPlaced(null));
    };
  }, [dispatch, focused]);

  return <View ref={slot} collapsable={false} style={style} />;
}
