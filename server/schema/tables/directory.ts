import type { Contact } from '../../../protocol/contacts';

export type DirectoryTables = {
  /** `nameKey` and `searchText` are folded copies; see `base/db/search.ts`. */
  contacts: Contact & { nameKey: string; searchText: string };
};
