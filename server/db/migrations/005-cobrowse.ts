import { migrationOf } from './sql';

export const cobrowse = migrationOf('');
