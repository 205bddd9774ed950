export type ShareEvents = Record<never, never>;
export type ShareCommands = Record<never, never>;
