import type { Shared, SharedItem, ShareEvents } from '../../protocol/share';

export type ShareEvent = {
  [Name in keyof ShareEvents]: { name: Name; data: ShareEvents[Name] };
}[keyof ShareEvents];

export const shareEventNames: readonly (keyof ShareEvents)[] = [
  'share.item',
  'share.page',
  'share.closed',
  'share.removed',
];

export type Turn = Pick<SharedItem, 'id' | 'page' | 'scroll'>;

export function withPage(shared: Shared, { id, page, scroll }: Turn): Shared {
  return {
    ...shared,
    items: shared.items.map(item =>
      item.id === id ? { ...item, page, scroll } : item,
    ),
  };
}

function apply(shared: Shared, { name, data }: ShareEvent): Shared {
  const { items, shownId } = shared;
  const otherShownId = shownId === data.id ? null : shownId;
  switch (name) {
    case 'share.item':
      return {
        items: items.some(({ id }) => id === data.id)
          ? items
          : [...items, data],
        shownId: data.shown ? data.id : shownId,
      };
    case 'share.page':
      return withPage(shared, data);
    case 'share.closed':
      return { items, shownId: otherShownId };
    case 'share.removed':
      return {
        items: items.filter(({ id }) => id !== data.id),
        shownId: otherShownId,
      };
  }
}

/** The state at `rev` with the later events applied in the server's order, however they arrived. */
export function replay(
  { items, shownId, rev }: Shared & { rev: number },
  events: ShareEvent[],
): Shared {
  return events
    .filter(({ data }) => data.rev > rev)
    .sort((a, b) => a.data.rev - b.data.rev)
    .reduce(apply, { items, shownId });
}

/** Only an item's newest place matters, and scrolling sends many. */
export function withEvent(
  events: ShareEvent[],
  event: ShareEvent,
): ShareEvent[] {
  const isOutdone = ({ name, data }: ShareEvent): boolean =>
    name === 'share.page' &&
    event.name === name &&
    data.id === event.data.id &&
    data.rev < event.data.rev;
  return [...events.filter(earlier => !isOutdone(earlier)), event];
}
