import * as z from 'zod/mini';
import { CallAddress } from './callAddress';
import { isEmail, tidyEmail } from './email';
import { Id, Name, Time } from './fields';
import { limits } from './limits';
import { tidyLine } from './names';
import { Notes } from './records';

export const ContactKind = z.enum(['customer', 'associate', 'partner']);
export type ContactKind = z.infer<typeof ContactKind>;

/** Each item of GET /contacts */
export const Contact = z.object({
  id: Id,
  ownerAgentId: Id,
  kind: ContactKind,
  name: z.string(),
  organisation: z.nullable(z.string()),
  /** An E.164 number or an email address. */
  callAddress: z.string(),
  email: z.nullable(z.string()),
  notes: z.nullable(z.string()),
  createdAt: Time,
});
export type Contact = z.infer<typeof Contact>;

/** POST /contacts and PUT /contacts/{id}, and the Contact Edit form. A blank is stored as null. */
export const ContactFields = z.object({
  kind: ContactKind,
  name: Name,
  organisation: z.nullish(
    z
      .string()
      .check(
        z.overwrite(tidyLine),
        z.maxLength(limits.nameLength, 'name_too_long'),
      ),
  ),
  callAddress: CallAddress,
  email: z.nullish(
    z.string().check(
      z.overwrite(tidyEmail),
      z.refine(email => !email || isEmail(email), 'email_invalid'),
    ),
  ),
  notes: z.nullish(Notes),
});
export type ContactFields = z.infer<typeof ContactFields>;
