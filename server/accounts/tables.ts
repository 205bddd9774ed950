import type { Generated } from 'kysely';
import type { Flag } from '../base/db/tables';

declare module '../base/db/tables' {
  interface Tables {
    /** The sign-in that each agent last connected with. */
    workstations: {
      agentId: string;
      signInId: string;
      revoked: Generated<Flag>;
    };
  }
}
