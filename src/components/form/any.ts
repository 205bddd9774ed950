/** A picker's value for nothing in particular. */
export const ANY = 'any';

export function chosen<Value extends string>(
  value: Value | typeof ANY,
): Value | undefined {
  return value === ANY ? undefined : value;
}
