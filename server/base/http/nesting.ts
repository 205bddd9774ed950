import { Refusal } from '../../../protocol/errors';

const MAX_NESTING = 16;

function exceeds(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || !value || ArrayBuffer.isView(value)) {
    return false;
  }
  return (
    levels === 0 ||
    Object.values(value).some(inner => exceeds(inner, levels - 1))
  );
}

/** Nothing real is nested deeply, and what is could overflow the stack of whoever passes it on. */
export function assertShallow(input: unknown): void {
  if (exceeds(input, MAX_NESTING)) {
    throw new Refusal('too_deep');
  }
}
