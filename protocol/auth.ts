import * as z from 'zod/mini';
import { Id } from './fields';
import { passwordLength } from './passwordLength';

/** Where the tablet app takes over again after sign-in: its release and development identities. */
export const appRedirects = [
  'videodesk://signed-in',
  'videodesk.dev://signed-in',
] as const;

/** GET /auth/config */
export const AuthConfig = z.object({
  issuer: z.string(),
  clientId: z.string(),
  scopes: z.array(z.string()),
  version: z.string(),
  /** False where the organisation's own provider keeps the passwords. */
  passwords: z.boolean(),
});
export type AuthConfig = z.infer<typeof AuthConfig>;

/** POST /auth/revoke. The SHA-256 of a token, in hex, can end its sign-in and do nothing else. */
export const Revocation = z.object({
  tokenHash: z.string().check(z.regex(/^[0-9a-f]{64}$/)),
});
export type Revocation = z.infer<typeof Revocation>;

/** GET /notes-keys/{id} and POST /notes-keys. The secret is 32 bytes in hex. */
export const NotesKey = z.object({ id: z.string(), secret: z.string() });
export type NotesKey = z.infer<typeof NotesKey>;

export const NotesKeyRequest = z.object({ agentId: Id });

const withinLength = z.maxLength(passwordLength.max, 'password_too_long');

/** PUT /agents/me/password */
export const PasswordChange = z.object({
  currentPassword: z
    .string()
    .check(z.minLength(1, 'password_blank'), withinLength),
  newPassword: z
    .string()
    .check(
      z.trim(),
      z.minLength(passwordLength.min, 'password_too_short'),
      withinLength,
    ),
});
export type PasswordChange = z.infer<typeof PasswordChange>;
