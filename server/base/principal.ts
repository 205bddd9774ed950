import type { Role } from '../../protocol/agents';

export type AgentPrincipal = {
  kind: 'agent';
  id: string;
  orgId: string;
  role: Role;
  signInId: string;
};

/** A customer or an invited guest. */
export type VisitorPrincipal = { kind: 'visitor'; id: string; orgId: string };

export type Principal = AgentPrincipal | VisitorPrincipal;

/** Another system, with an API key. It has no socket, and only the routes that say so admit it. */
export type KeyPrincipal = { kind: 'key'; id: string; orgId: string };

/** Who acts for the organisation. */
export type Staff = AgentPrincipal | KeyPrincipal;

export function readsEveryCall(staff: Staff): boolean {
  return staff.kind === 'key' || staff.role === 'supervisor';
}

export type Bearer = Principal | KeyPrincipal;

/** Who holds this bearer token. It throws a `Refusal` if nobody does. */
export type Identify = (token: string) => Promise<Bearer>;
