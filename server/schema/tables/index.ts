import type { AuditTables } from './audit';
import type { CallTables } from './calls';
import type { CobrowseTables } from './cobrowse';
import type { ContentTables } from './content';
import type { DeskTables } from './desk';
import type { DirectoryTables } from './directory';
import type { FollowUpTables } from './followUps';
import type { HistoryTables } from './history';
import type { LinkTables } from './links';
import type { QueueTables } from './queue';
import type { SpotlightTables } from './spotlight';
import type { WebhookTables } from './webhooks';

declare module '../../base/db/tables' {
  interface Tables
    extends DeskTables,
      QueueTables,
      CallTables,
      HistoryTables,
      AuditTables,
      FollowUpTables,
      LinkTables,
      WebhookTables,
      DirectoryTables,
      ContentTables,
      SpotlightTables,
      CobrowseTables {}
}
