import type { Generated } from 'kysely';
import type { AuditEntry } from '../../../protocol/audit';

export type AuditTables = {
  /** Only ever added to. */
  auditEntries: Omit<AuditEntry, 'id' | 'changes'> & {
    id: Generated<number>;
    orgId: string;
    /** The JSON of its `AuditValues`. */
    changes: string;
  };
};
