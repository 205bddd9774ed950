import type { Shared, ShareEvents } from '../protocol/share';

export type ShareEvent = {
  [Name in keyof ShareEvents]: { name: Name; data: ShareEvents[Name] };
}[keyof ShareEvents];

export const shareEventNames: readonly (keyof ShareEvents)[] = [
  'share.item',
  'share.page',
  'share.closed',
  'share.removed',
];

export function withPage(shared: Shared, id: string, page: number): Shared {
  return {
    ...shared,
    items: shared.items.map(item =>
      item.id === id ? { ...item, page } : item,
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
      return withPage(shared, data.id, data.page);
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
