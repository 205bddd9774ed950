export type ChatEvents = Record<never, never>;
export type ChatCommands = Record<never, never>;
