/** How one person has a photo turned and enlarged. It is theirs alone. */
export type PhotoView = { zoom: number; turns: number };

export const WHOLE_PHOTO: PhotoView = { zoom: 1, turns: 0 };
const MOST_ZOOM = 8;

export type PhotoAction = 'zoomOut' | 'zoomIn' | 'rotate';

/** What each button leads to, or null where it can go no further. */
export function photoActions({
  zoom,
  turns,
}: PhotoView): [PhotoAction, PhotoView | null][] {
  return [
    ['zoomOut', zoom > 1 ? { zoom: zoom / 2, turns } : null],
    ['zoomIn', zoom < MOST_ZOOM ? { zoom: zoom * 2, turns } : null],
    ['rotate', { zoom, turns: (turns + 1) % 4 }],
  ];
}

/** The scroll along one side that keeps the middle of the view where it was. */
export const scrollAfterZoom = (
  scroll: number,
  length: number,
  factor: number,
): number => Math.max(0, (scroll + length / 2) * factor - length / 2);
