import type { Consent, Home } from '../../../protocol/cobrowse';
import type { Flag } from '../../base/db/tables';

export type CobrowseTables = {
  /** One row for each session that is co-browsing now. The page's content is never stored. */
  cobrowses: {
    sessionId: string;
    orgId: string;
    /** The key to the gateway's hosts and the page's assets. Each host gets a new one. */
    secret: string;
    leaderId: string;
    hostId: string | null;
    home: Home;
    consent: Consent | null;
    load: number;
    reopened: Flag;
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
  /** The addresses that a call showed, each once and without query or fragment. They stay with its record. */
  browsedPages: { sessionId: string; arrival: number; url: string };
  /** The sites opened so far. `label` is the first part of the site's gateway host. */
  cobrowseOrigins: { label: string; sessionId: string; origin: string };
};

export type CobrowseRow = CobrowseTables['cobrowses'];
