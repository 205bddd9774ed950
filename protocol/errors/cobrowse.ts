export const cobrowseErrors = {} as const;
