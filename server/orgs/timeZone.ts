import { Refusal } from '../../protocol/errors';

const AREAS = new Set(
  Intl.supportedValuesOf('timeZone').map(zone => zone.replace(/[^/]*$/, '')),
);

function knownAs(name: string): string | null {
  try {
    const { timeZone } = new Intl.DateTimeFormat('en', {
      timeZone: name,
    }).resolvedOptions();
    // Intl answers Asia/Kolkata with Asia/Calcutta, which nobody asked for.
    return timeZone.toLowerCase() === name.toLowerCase()
      ? timeZone
      : name.replace(/(?<![a-z])[a-z]/gi, letter => letter.toUpperCase());
  } catch {
    return null;
  }
}

/**
 * The IANA name for a zone or its city, as people type them. Abbreviations and offsets are
 * refused: they do not follow daylight saving, and to Intl "BST" is in Bangladesh.
 */
export function readTimeZone(typed: string): string {
  const name = typed
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .trim()
    .toLowerCase()
    .replace(/ ?\/ ?/g, '/')
    .replaceAll(' ', '_');
  if (/^(etc\/)?utc$/.test(name)) {
    return 'UTC';
  }
  const areas = name.includes('/') ? [''] : [...AREAS].filter(Boolean);
  const zone = areas.map(area => knownAs(area + name)).find(Boolean);
  if (!zone) {
    throw new Refusal('time_zone_unknown');
  }
  return zone;
}
