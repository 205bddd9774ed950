import type { Generated, Selectable } from 'kysely';
import type {
  AfterWrapUp,
  Role,
  Status,
  StatusReason,
} from '../../../protocol/agents';
import type { Flag } from '../../base/db/tables';

/** Null unless something is due then; see `desk/timers.ts`. */
export type Due = number | null;

/** The live socket, and the node that holds it. */
export type Presence = { socketId: string | null; nodeId: string | null };

export type Owned = { id: string; orgId: string };

type SkillHeld = { agentId: string; skillId: string; level: number };

export type DeskTables = {
  organisations: {
    id: string;
    slug: string;
    name: string;
    offerSeconds: Generated<number>;
    wrapUpSeconds: Generated<number>;
    /** A JSON array of the https origins that the organisation lists for co-browse. */
    cobrowseSites: Generated<string>;
    /** A JSON array of CSS selectors, for what a co-browsed page never shows to others. */
    cobrowseMasks: Generated<string>;
    /** Where links for phone numbers go. */
    webhookUrl: string | null;
    webhookSecret: string | null;
    eventWebhookUrl: string | null;
    eventWebhookSecret: string | null;
    /** An IANA name. */
    timeZone: Generated<string>;
    privacyUrl: string | null;
    /** How long what is personal is kept; null for good. */
    retentionDays: number | null;
    /** The JSON of its `OpeningHours`; null if it is always open. */
    hours: string | null;
    /** 1 once a link has named an agent. Until then, routing does not look for such calls. */
    namesAgents: Generated<Flag>;
    /** The sum of its files' sizes, which would take too long to add up at each upload. */
    storedBytes: Generated<number>;
    revision: Generated<number>;
  };
  logos: { orgId: string; digest: string; png: Buffer };
  agents: Owned &
    Presence & {
      authIssuer: string;
      authSubject: string | null;
      email: string;
      displayName: string;
      /** The name folded for sorting and search. */
      nameKey: Generated<string>;
      role: Role;
      active: Generated<Flag>;
      status: Generated<Status>;
      statusReason: StatusReason | null;
      missedInRow: Generated<number>;
      lastStatusAt: number;
      afterWrapUp: Generated<AfterWrapUp>;
      statusBeforeDialling: Status | null;
      wrapUpSessionId: string | null;
      wrapUpEndsAt: Due;
      deviceId: string | null;
      /** 0 from an unacknowledged offer until the app answers again. */
      responsive: Generated<Flag>;
      offlineAt: Due;
    };
  skills: Owned & {
    name: string;
    /** The name folded for comparison, so that "billing" and "Billing" are one skill. */
    nameKey: string;
    active: Generated<Flag>;
    /** The JSON of its `OpeningHours`; null if it keeps the organisation's. */
    hours: string | null;
  };
  agentSkills: SkillHeld;
  /** The skills of those who can be rung, with their `lastStatusAt`, so that one index ranks a skill's agents. */
  ranks: SkillHeld & { readySince: number };
  nodes: { id: string; beatAt: number };
};

export type OrgRow = Selectable<DeskTables['organisations']>;
export type AgentRow = Selectable<DeskTables['agents']>;
