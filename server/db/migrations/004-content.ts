import { migrationOf } from './sql';

export const content = migrationOf('');
