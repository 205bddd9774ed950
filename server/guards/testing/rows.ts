import type { Caller, World } from './world';

/** A request that is valid in the world. Whoever is not allowed must be refused, and change nothing. */
export type Sample = {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: any;
  file?: Buffer;
};
export type Row = [
  allowed: Caller[],
  sample?: (world: World) => Sample | Promise<Sample>,
];

export const colleagues: Caller[] = ['agent', 'otherAgent', 'supervisor'];
/** Where the outsider is allowed, it is on their own organisation's data. */
export const agents: Caller[] = [...colleagues, 'outsider'];
export const supervisors: Caller[] = ['supervisor', 'outsider'];
export const seated: Caller[] = ['agent', 'customer', 'guest'];
export const connected: Caller[] = [
  ...agents,
  'customer',
  'guest',
  'removedGuest',
  'otherCustomer',
];
export const anyone: Caller[] = [
  ...connected,
  'key',
  'none',
  'signedOut',
  'deactivated',
];

export const at = (id: string, body?: unknown): Sample => ({
  params: { id },
  body,
});
