export type CobrowseEvents = Record<never, never>;
export type CobrowseCommands = Record<never, never>;
