/** Every table, by name. Whoever owns a table adds it to this interface. */
export interface Tables {}

/** One query serves SQLite and PostgreSQL, so a flag is a number. Times are epoch milliseconds. */
export type Flag = 0 | 1;
