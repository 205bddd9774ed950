import type { CobrowseTables } from './cobrowse';
import type { ContentTables } from './content';
import type { DeskTables } from './desk';
import type { DirectoryTables } from './directory';
import type { SpotlightTables } from './spotlight';

declare module '../../base/db/tables' {
  interface Tables
    extends DeskTables,
      DirectoryTables,
      ContentTables,
      SpotlightTables,
      CobrowseTables {}
}
