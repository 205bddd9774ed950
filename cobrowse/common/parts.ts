import { mirrorLimits } from '../../protocol/cobrowse/mirrorLimits';

const PART_BYTES = (mirrorLimits.partLength / 4) * 3;

export type Part = { part: number; parts: number; data: string };

/** Cuts bytes into messages. Null if that takes more than are allowed. */
export function toParts(bytes: Uint8Array): Part[] | null {
  const parts = Math.ceil(bytes.length / PART_BYTES) || 1;
  if (parts > mirrorLimits.parts) {
    return null;
  }
  return Array.from({ length: parts }, (_, part) => {
    const slice = bytes.subarray(part * PART_BYTES, (part + 1) * PART_BYTES);
    const data = btoa(Reflect.apply(String.fromCharCode, null, slice));
    return { part, parts, data };
  });
}

export const fromPart = (data: string): Uint8Array =>
  Uint8Array.from(atob(data), letter => letter.charCodeAt(0));
