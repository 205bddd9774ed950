// Apart from the schemas, so that the error texts load without zod.
export const passwordLength = { min: 12, max: 256 } as const;
