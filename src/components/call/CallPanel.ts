import type { ComponentType } from 'react';
import type { Seat } from '../../../protocol/events';
import type { IconName } from '../kit';

export type PanelProps = { seat: Seat; isOpen: boolean; close: () => void };

/**
 * A tool that opens beside the video. The call screen draws its button, and a header with its
 * label and Close. It opens itself with `dispatch(panelOpened(id))`.
 */
export type CallPanel = {
  id: string;
  icon: IconName;
  label: () => string;
  /** Under its button, where the label is too long for one line. */
  caption?: () => string;
  /** Once opened, the body stays mounted and hidden until the call ends. */
  keepMounted?: boolean;
  /** The body draws its own Close, in place of the header. */
  ownHeader?: boolean;
  /** Holds nothing private, so it stays uncovered while the screen is shared. */
  seenByAll?: boolean;
  Body: ComponentType<PanelProps>;
  /** Mounted for the whole call, above the video: the place to listen, and to show a `Banner`. */
  Presence?: ComponentType<PanelProps>;
  /** A count, or `true` for a dot. */
  useBadge?: (seat: Seat) => number | boolean;
  useDisabled?: (seat: Seat) => boolean;
};
