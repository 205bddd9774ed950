export const contentErrors = {} as const;
