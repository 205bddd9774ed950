import * as z from 'zod/mini';
import type {
  AuditAction,
  AuditEntry,
  AuditValues,
} from '../../protocol/audit';
import type { Page, PageQuery } from '../../protocol/fields';
import type { Db } from '../base/db/open';
import { readPage } from '../base/db/paging';
import { insertRow } from '../base/db/rows';
import { readSubject, type Subject } from './subjects';

export type Actor = { kind: 'agent' | 'key'; id: string };

export type Deed = {
  orgId: string;
  at: number;
  /** Null for the command line. */
  actor: Actor | null;
  action: AuditAction;
  /** Left out for something that the work makes. Its result is then the new id, or holds it. */
  subjectId?: string;
};

function idIn(result: unknown): string | null {
  const { id = null } = Object(result) as { id?: string };
  return typeof result === 'string' ? result : id;
}

function changesBetween(before?: Subject, after?: Subject): AuditValues {
  return Object.fromEntries(
    Object.entries(after ?? {}).filter(([field, value]) =>
      before ? value !== before[field] : value && field !== 'name',
    ),
  );
}

/** Does the work, and adds its entry in the same transaction. A repeat, or an edit that changes nothing, gets none. */
export async function withAudit<Result>(
  tx: Db,
  { actor, subjectId: knownId, ...deed }: Deed,
  work: () => Promise<Result>,
  wasRepeat = (): boolean => false,
): Promise<Result> {
  const { action } = deed;
  const [kind = ''] = action.split('.');
  const doer = actor && (await readSubject(tx, actor.kind, actor.id));
  const before = await readSubject(tx, kind, knownId);
  const result = await work();
  const subjectId = knownId ?? idIn(result);
  const after = await readSubject(tx, kind, subjectId);
  const changes = changesBetween(before, after);
  const isEmptyEdit =
    action.endsWith('.changed') && Object.keys(changes).length === 0;
  if (!isEmptyEdit && !wasRepeat()) {
    await insertRow(tx, 'auditEntries', {
      ...deed,
      by: actor?.kind ?? 'cli',
      actorId: actor?.id ?? null,
      actorName: doer?.name ?? null,
      subjectId,
      subjectName: (before ?? after)?.name ?? null,
      changes: JSON.stringify(changes),
    });
  }
  return result;
}

/** Newest first. */
export async function listAuditEntries(
  db: Db,
  orgId: string,
  query: PageQuery,
): Promise<Page<AuditEntry>> {
  const { items, next } = await readPage(query, {
    key: z.int(),
    rows: (after, limit) =>
      db
        .selectFrom('auditEntries')
        .selectAll()
        .where('orgId', '=', orgId)
        .where('id', '<', after ?? Number.MAX_SAFE_INTEGER)
        .orderBy('id', 'desc')
        .limit(limit)
        .execute(),
    keyOf: ({ id }) => id,
  });
  return {
    next,
    items: items.map(entry => ({
      ...entry,
      changes: JSON.parse(entry.changes) as AuditValues,
    })),
  };
}
