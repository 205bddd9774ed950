import type { Generated } from 'kysely';
import type { Flag } from '../db/tables';

type AuthTables = {
  /** Made at random on first use, and shared by every node. */
  serverKeys: { name: string; value: string };
  passwords: {
    /** The account's id. */
    agentId: string;
    hash: string;
    /** A salted hash of the address that this password was last given from. */
    familiarAddress: string | null;
  };
  /** Wrong passwords, by account (or the salted hash of an unknown email) and by address. */
  passwordAttempts: {
    account: string;
    address: string;
    count: number;
    expiresAt: number;
  };
  /** Grants, codes and tokens, by fingerprint. */
  credentials: {
    idHash: string;
    kind: string;
    payload: string;
    /** Shared by everything that came of one sign-in on one device. */
    signInId: string | null;
    accountId: string | null;
    rotation: Generated<number>;
    consumed: Generated<Flag>;
    expiresAt: number;
  };
};

declare module '../db/tables' {
  interface Tables extends AuthTables {}
}
