import type { DimensionValue, ViewStyle } from 'react-native';
import { space } from '../../theme';

/** Where each part of a call goes. Without `faces`, they fill the screen. */
export type Places = { faces?: ViewStyle; wide?: ViewStyle; side?: ViewStyle };

export type Situation = {
  landscape: boolean;
  wide: boolean;
  side: boolean;
  /** Someone's screen is what everyone is looking at, and it is drawn among the faces. */
  screenLeads: boolean;
  /** Above the side pane there is too little room for the faces. */
  cramped: boolean;
  /** As low as a phone, where a pane under large faces would be too small to use. */
  low: boolean;
};

const SIDE_WIDTH = 368;
const FACES_WIDTH = 208;
/** Each part has a margin, which a fixed width must leave room for. */
const MARGINS = 2 * space.xs;

type Edges = Partial<
  Record<'top' | 'bottom' | 'left' | 'right' | 'width', DimensionValue>
>;

/** Absolute, so that the parts can be rearranged without moving in the tree. */
const at = (edges: Edges): ViewStyle => ({
  position: 'absolute',
  top: 0,
  bottom: 0,
  ...edges,
});

/** From one percentage of the height to another. */
const between = (from: number, to: number): Edges => ({
  top: `${from}%`,
  bottom: `${100 - to}%`,
});

const row = (from: number, to: number): ViewStyle =>
  at({ left: 0, right: 0, ...between(from, to) });

const column = (from: number, to: number): ViewStyle =>
  at({ right: 0, width: SIDE_WIDTH - MARGINS, ...between(from, to) });

const large = at({ left: 0, right: SIDE_WIDTH });

function sideBySide({ wide, side, screenLeads, cramped }: Situation): Places {
  if (!wide || screenLeads) {
    const split = wide && side ? 50 : wide ? 100 : 0;
    return { faces: large, wide: column(0, split), side: column(split, 100) };
  }
  if (side && cramped) {
    return {
      wide: at({ left: 0, right: FACES_WIDTH + SIDE_WIDTH }),
      faces: at({ right: SIDE_WIDTH, width: FACES_WIDTH - MARGINS }),
      side: column(0, 100),
    };
  }
  // The shared thing keeps its size as the pane opens, so that nobody's page is laid out again.
  return {
    wide: large,
    faces: column(0, side ? 40 : 100),
    side: column(40, 100),
  };
}

function stacked({ wide, side, screenLeads, low }: Situation): Places {
  const largeFaces = wide ? screenLeads : !low || screenLeads;
  const faces = largeFaces ? 48 : wide && side ? 18 : 22;
  const sideFrom = !side ? 100 : wide ? (low ? 64 : 72) : faces;
  return {
    faces: row(0, faces),
    wide: row(faces, sideFrom),
    side: row(sideFrom, 100),
  };
}

export function placesFor(situation: Situation): Places {
  if (!situation.wide && !situation.side) {
    return {};
  }
  return situation.landscape ? sideBySide(situation) : stacked(situation);
}
