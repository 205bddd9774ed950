import type { FastifyRequest } from 'fastify';
import type { AuditAction } from '../../protocol/audit';
import { staffOf } from '../base/http/access';
import type { Change } from '../desk/change';
import type { Desk } from '../desk/desk';
import { withAudit } from './entries';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** What the audit list calls this. Every route by which a supervisor writes says so, or says `false`. */
    audit?: AuditAction | false;
  }
}

/** Runs a route's command, with an entry for the action that the route declares. `:id` is its subject. */
export function runAudited<Result>(
  desk: Desk,
  request: FastifyRequest,
  command: (change: Change) => Promise<Result>,
): Promise<Result> {
  const actor = staffOf(request);
  const { orgId } = actor;
  const { audit: action, url } = request.routeOptions.config;
  if (!action) {
    throw new Error(`${url} declares no audit action.`);
  }
  const { id } = request.params as { id?: string };
  const ownId = url.startsWith('/agents/me/') ? actor.id : id;
  const subjectId = action.startsWith('organisation.') ? orgId : ownId;
  return desk.run(orgId, change =>
    withAudit(
      change.tx,
      { orgId, at: change.now, actor, action, subjectId },
      () => command(change),
      () => change.isRepeat,
    ),
  );
}

/** Comes before the first byte, so that nothing leaves without its entry. */
export function noteExport(desk: Desk, request: FastifyRequest): Promise<void> {
  return runAudited(desk, request, async () => {});
}
