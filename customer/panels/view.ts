import type { Panel } from './registry';

export type PanelView = {
  open: Panel | null;
  /** The shared thing that comes back when the chat closes. */
  behind: Panel | null;
  /** It arrived there unseen. */
  missed: boolean;
  typing: boolean;
  screenLeads: boolean;
};

export type ViewChange =
  | { type: 'chosen' | 'shown' | 'hidden'; panel: Panel }
  | { type: 'typing' | 'screenLeads'; on: boolean };

const NOTHING_BEHIND = { behind: null, missed: false };

export const START: PanelView = {
  ...NOTHING_BEHIND,
  open: null,
  typing: false,
  screenLeads: false,
};

/** A phone has room for one panel. What an agent shows takes it, but never from someone typing. */
export function reduceView(view: PanelView, change: ViewChange): PanelView {
  const { open, behind } = view;
  const wideOpen = open?.size === 'wide' ? open : null;
  switch (change.type) {
    case 'chosen': {
      const covered = change.panel.size === 'narrow' ? wideOpen : null;
      return { ...view, open: change.panel, behind: covered, missed: false };
    }
    case 'shown':
      return view.typing && open && !wideOpen
        ? { ...view, behind: change.panel, missed: true }
        : { ...view, ...NOTHING_BEHIND, open: change.panel };
    case 'hidden':
      if (open?.id === change.panel.id) {
        return { ...view, ...NOTHING_BEHIND, open: behind };
      }
      return behind?.id === change.panel.id
        ? { ...view, ...NOTHING_BEHIND }
        : view;
    case 'typing':
      return { ...view, typing: change.on };
    case 'screenLeads':
      return change.on
        ? {
            ...view,
            ...NOTHING_BEHIND,
            open: wideOpen ? null : open,
            screenLeads: true,
          }
        : { ...view, screenLeads: false };
  }
}
