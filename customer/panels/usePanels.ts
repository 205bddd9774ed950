import { useState } from 'preact/hooks';
import type { PanelProps } from './contract';
import { type Panel, registry } from './registry';
import { type PanelView, reduceView, START, type ViewChange } from './view';

type Handles = Pick<
  PanelProps,
  'show' | 'hide' | 'setBadge' | 'setOffered' | 'setTyping' | 'setScreenLeads'
>;
type ById<Value> = Partial<Record<Panel['id'], Value>>;

export type PanelSet = {
  all: (Panel & { handles: Handles })[];
  open: Panel | null;
  /** How much room the open panel gets. */
  size: Panel['size'] | null;
  /** Shown to everyone while this person was typing. */
  missed: Panel | null;
  /** This person's own choice. */
  choose: (panel: Panel) => void;
  badges: ById<number>;
  offered: ById<boolean>;
};

/** Which panel is open, and what each has asked of its button. */
export function usePanels(): PanelSet {
  const [view, setView] = useState<PanelView>(START);
  const [badges, setBadges] = useState<ById<number>>({});
  const [offered, setOffered] = useState<ById<boolean>>({});
  const change = (how: ViewChange): void =>
    setView(before => reduceView(before, how));
  const [all] = useState(() =>
    registry.map(panel => {
      const set =
        <Value>(value: Value) =>
        (before: ById<Value>): ById<Value> =>
          before[panel.id] === value
            ? before
            : { ...before, [panel.id]: value };
      const handles: Handles = {
        show: () => change({ type: 'shown', panel }),
        hide: () => change({ type: 'hidden', panel }),
        setTyping: on => change({ type: 'typing', on }),
        setScreenLeads: on => change({ type: 'screenLeads', on }),
        setBadge: count => setBadges(set(count)),
        setOffered: value => setOffered(set(value)),
      };
      return { ...panel, handles };
    }),
  );
  const { open, behind, missed, screenLeads } = view;
  return {
    all,
    open,
    size: open && (screenLeads ? 'narrow' : open.size),
    missed: missed ? behind : null,
    choose: panel => change({ type: 'chosen', panel }),
    badges,
    offered,
  };
}
