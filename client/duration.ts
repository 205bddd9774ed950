export const twoDigits = (value: number | string): string =>
  String(value).padStart(2, '0');

/** `mm:ss`, with minutes that go on past 59. */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.max(0, Math.floor(totalSeconds));
  return `${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`;
}
