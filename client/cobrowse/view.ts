import {
  isPermitted,
  type Personal,
  type Shared,
  type Viewers,
  type Viewing,
  type Viewport,
} from '../../protocol/cobrowse';
import type { Unmirrored } from '../../protocol/cobrowse/mirror';
import {
  type Happening,
  VIEWER_PAGE_PATH,
} from '../../protocol/cobrowse/relay';
import type { ErrorCode } from '../../protocol/errors';

/** The latest thing that needs explaining: it happened on the host's device, or was refused. */
type Incident =
  | { happening: Exclude<Happening, 'dialog_closed'> }
  | { refusal: ErrorCode };

/** What a panel draws. Scroll, pointer and the page's content never change it. */
export type CobrowseView = {
  shared: (Shared & Personal) | null;
  /** The sites that the organisation lists. */
  sites: string[];
  /** The site that the customer called from, if their tab can be shared. */
  tabSite: string | null;
  leading: boolean;
  /** The page is alive on this device. */
  hosts: boolean;
  viewing: Viewing;
  viewers: Viewers;
  /** How far the page has got, from 0 to 1; null when nothing is loading. */
  progress: number | null;
  unmirrored: Unmirrored[];
  /** What has been typed in the address bar. */
  draft: string | null;
  incident: Incident | null;
  /** The texts of the notices that were closed on this page. */
  dismissed: string[];
};

export const notBrowsing: Omit<CobrowseView, 'sites' | 'tabSite'> = {
  shared: null,
  leading: false,
  hosts: false,
  viewing: 'away',
  viewers: {},
  progress: null,
  unmirrored: [],
  draft: null,
  incident: null,
  dismissed: [],
};

/** What a panel holds. A new `key` means a new host, of whose page nothing earlier may remain. */
export type Content =
  | { kind: 'page'; key: string }
  | { kind: 'mirror'; key: string; url: string };

export function contentOf({ shared, hosts }: CobrowseView): Content | null {
  if (!shared?.hostId || !isPermitted(shared)) {
    return null;
  }
  const key = shared.assetBase;
  if (hosts) {
    return shared.home === 'tab' ? null : { kind: 'page', key };
  }
  return { kind: 'mirror', key, url: new URL(VIEWER_PAGE_PATH, key).href };
}

/** How much to enlarge or shrink the shared viewport so that all of it shows in `room`. */
export function scaleToFit(viewport: Viewport, room: Viewport): number {
  const scale = Math.min(
    room.width / viewport.width,
    room.height / viewport.height,
  );
  // The owner's room is a fraction of a pixel larger, and scaling by that would only blur.
  return Math.abs(scale - 1) < 0.01 ? 1 : scale;
}
