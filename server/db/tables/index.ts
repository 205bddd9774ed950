import type { AuthTables } from './auth';
import type { CobrowseTables } from './cobrowse';
import type { ContentTables } from './content';
import type { DeskTables } from './desk';
import type { DirectoryTables } from './directory';

export type Tables = DeskTables &
  AuthTables &
  DirectoryTables &
  ContentTables &
  CobrowseTables;
