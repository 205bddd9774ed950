import { nationalDigits, searchText } from '../base/db/search';

/** A customer's `searchText`. Spaces stand only between its parts, so a name is found however it is spaced. */
export function customerText(
  name: string,
  reference: string | null = null,
  addresses: (string | null)[] = [],
): string {
  const parts = [...new Set(addresses)].flatMap(address =>
    address ? [address, nationalDigits(address)] : [],
  );
  return searchText(
    [name, reference, ...parts].map(part => part?.replace(/\s/g, '')).join(' '),
  );
}
