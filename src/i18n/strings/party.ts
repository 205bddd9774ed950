export const party = {} as const;
