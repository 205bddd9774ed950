/** The first of someone's languages that is on offer, whole (`pt-BR`) or by its first part (`pt`). */
export function matchLanguage(
  wanted: readonly string[],
  offered: readonly string[],
): string | undefined {
  const plain = (tag: string): string => tag.toLowerCase().replace(/_/g, '-');
  const base = (tag: string): string => plain(tag).replace(/-.*/, '');
  return wanted
    .map(
      tag =>
        offered.find(other => plain(other) === plain(tag)) ??
        offered.find(other => plain(other) === base(tag)) ??
        offered.find(other => base(other) === base(tag)),
    )
    .find(Boolean);
}

/** Keys the translation files that a glob found by their language. */
export function byLanguage<Value>(
  files: Record<string, Value>,
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(files).map(([path, value]) => [
      path.replace(/.*\/|\.json$/g, ''),
      value,
    ]),
  );
}
