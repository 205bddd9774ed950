export const cobrowse = {} as const;
