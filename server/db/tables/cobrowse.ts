export type CobrowseTables = Record<never, never>;
