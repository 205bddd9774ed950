import type { Generated, Selectable } from 'kysely';
import type { WebhookType } from '../../../protocol/webhooks';
import type { Owned } from './desk';

export type WebhookTables = {
  /** An event that the organisation's receiver has yet to take. It holds only ids, so erasure has nothing to find here. */
  webhooks: Owned & {
    type: WebhookType;
    /** A session's id, or a follow-up's. No foreign key: either may be deleted meanwhile. */
    subjectId: string;
    /** Whose wrap-up. */
    agentId: string | null;
    at: number;
    /** The next try. A node that takes the row puts this off, and so keeps the others from it. */
    dueAt: number;
    failures: Generated<number>;
    /** Why the last try failed. */
    cause: string | null;
  };
};

export type WebhookRow = Selectable<WebhookTables['webhooks']>;
