import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Seat } from '../../../protocol/events';
import { useAppSelector, useLandscape } from '../../hooks';
import { type Places, placesFor } from './places';

/** Less is left above a keyboard. */
const ROOMY_HEIGHT = 480;
const TALL_HEIGHT = 700;
const MOST_PEOPLE_ABOVE_PANE = 4;

/** `onLayout` is for the view that holds the places. */
export function usePlaces(seat: Seat | null): {
  places: Places;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const landscape = useLandscape();
  const { wide, side, fullscreen, screenLeads } = useAppSelector(
    state => state.callView,
  );
  const [short, setShort] = useState(false);
  const [low, setLow] = useState(false);
  const people = seat?.session.participants.length ?? 0;
  return {
    places: placesFor({
      landscape,
      wide: !fullscreen && wide !== null,
      side: !fullscreen && side !== null,
      screenLeads,
      cramped: short || people > MOST_PEOPLE_ABOVE_PANE,
      low,
    }),
    onLayout: ({ nativeEvent: { layout } }) => {
      setShort(layout.height < ROOMY_HEIGHT);
      setLow(layout.height < TALL_HEIGHT);
    },
  };
}
