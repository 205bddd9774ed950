import * as z from 'zod/mini';

export const CallAddress = z.string().check(z.trim());
