import type { PageCopy } from './screens';

/**
 * Which element is at a point, or under the highlight ring: its tag and its rank among all such
 * tags, which owes nothing to how the bridge names elements.
 */
export function elementUnder(
  copy: PageCopy,
  point: [number, number] | null = null,
) {
  return copy.read(given => {
    const ring = document
      .querySelector('video-desk-pointer')
      ?.getBoundingClientRect();
    const at =
      given ?? (ring && [ring.x + ring.width / 2, ring.y + ring.height / 2]);
    const element = at && document.elementFromPoint(at[0], at[1]);
    return (
      element &&
      `${element.localName} ${[
        ...document.getElementsByTagName(element.localName),
      ].indexOf(element)}`
    );
  }, point);
}

/** Moves the leader's mouse to a point of the page, and returns what is there. */
export async function pointAt(leader: PageCopy, x: number, y: number) {
  await leader
    .frame()!
    .page()
    .mouse.move(...(await leader.onScreen(x, y)));
  return elementUnder(leader, [x, y]);
}
