// Apart from the schemas, so that the error texts bring no zod into the customer's first script.

export const contentLimits = {
  fileMegabytes: 25,
  titleLength: 120,
  addressLength: 2000,
  /** What one customer or guest may add to one call. */
  sharesPerVisitor: 20,
  pages: 100_000,
} as const;

export const MAX_FILE_BYTES = contentLimits.fileMegabytes * 1024 * 1024;

export const chatLimits = { textLength: 2000, messagesPerPerson: 500 } as const;
