import { useState } from 'preact/hooks';
import type { PanelProps } from './contract';
import { type Panel, registry } from './registry';

type Handles = Pick<PanelProps, 'show' | 'hide' | 'setBadge' | 'setOffered'>;
type ById<Value> = Partial<Record<Panel['id'], Value>>;

export type PanelSet = {
  all: (Panel & { handles: Handles })[];
  open: Panel | null;
  badges: ById<number>;
  offered: ById<boolean>;
};

/** Which panel is open, and what each has asked of its button. */
export function usePanels(): PanelSet {
  const [open, setOpen] = useState<Panel | null>(null);
  const [badges, setBadges] = useState<ById<number>>({});
  const [offered, setOffered] = useState<ById<boolean>>({});
  const [all] = useState(() =>
    registry.map(panel => {
      const set =
        <Value>(value: Value) =>
        (before: ById<Value>): ById<Value> =>
          before[panel.id] === value
            ? before
            : { ...before, [panel.id]: value };
      const handles: Handles = {
        show: () => setOpen(panel),
        hide: () => setOpen(shown => (shown === panel ? null : shown)),
        setBadge: count => setBadges(set(count)),
        setOffered: value => setOffered(set(value)),
      };
      return { ...panel, handles };
    }),
  );
  return { all, open, badges, offered };
}
