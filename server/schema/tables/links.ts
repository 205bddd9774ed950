import type { Selectable } from 'kysely';
import type { Owned } from './desk';

export type LinkTables = {
  /** What another system calls the API with. A revoked key's row stays, so that its id keeps a name. */
  apiKeys: Owned & {
    name: string;
    tokenHash: string;
    createdAt: number;
    revokedAt: number | null;
  };
  /** A personal link: whoever holds its code is this customer. With `startsAt` it is an appointment. */
  links: Owned & {
    customerId: string;
    codeHash: string;
    /** No foreign key: without its skill, a link lets the customer choose. */
    skillId: string | null;
    agentId: string | null;
    priority: number;
    createdAt: number;
    startsAt: number | null;
    expiresAt: number;
    /** When it last put its customer in a queue. */
    usedAt: number | null;
    revokedAt: number | null;
  };
};

export type LinkRow = Selectable<LinkTables['links']>;
