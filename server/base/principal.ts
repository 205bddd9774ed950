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

/** Who holds this bearer token. It throws a `Refusal` if nobody does. */
export type Identify = (token: string) => Promise<Principal>;
