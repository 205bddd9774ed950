import type { Flag } from '../../base/db/tables';

export type CobrowseTables = {
  /** One row for each session that is co-browsing now. Scroll and pointer are never stored. */
  cobrowses: {
    sessionId: string;
    orgId: string;
    /** The key from which this session's gateway hosts are derived. */
    secret: string;
    leaderId: string;
    rev: number;
    turn: number;
    /** A JSON array of `Visited`, and the index of the one showing. */
    history: string;
    position: number;
    width: number;
    height: number;
    paused: Flag;
    /** The JSON of a `SiteRequest`. */
    request: string | null;
  };
  /** The sites opened so far. `label` is the first part of the site's gateway host. */
  cobrowseOrigins: { label: string; sessionId: string; origin: string };
};

export type CobrowseRow = CobrowseTables['cobrowses'];
