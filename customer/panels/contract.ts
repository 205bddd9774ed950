import type { Connection } from '../../client/connection';
import type { Seat } from '../../protocol/events';

/**
 * A panel is fetched and mounted once the call is live, and stays mounted, open or
 * not, until the call ends. It fills a column beside or below the video, under a
 * header that the page draws. The functions here keep their identity.
 */
export type PanelProps = {
  connection: Connection;
  /** The visitor's bearer token. */
  token: string;
  seat: Seat;
  /** Events are missed before mounting and while false, so ask for state when it is true. */
  online: boolean;
  open: boolean;
  /** Everyone is to look at this panel. It waits while this person is typing. */
  show: () => void;
  hide: () => void;
  /** Whether the chat holds unsent text. */
  setTyping: (typing: boolean) => void;
  /** Another person's screen is what everyone is looking at, and needs the room. */
  setScreenLeads: (leads: boolean) => void;
  /** The count on the panel's button; 0 clears it. */
  setBadge: (count: number) => void;
  /** Whether the panel has a button at present. */
  setOffered: (offered: boolean) => void;
  /** Shows a passing line over the video. */
  notify: (text: string) => void;
};
