import type { Selectable } from 'kysely';
import type { ContentType } from '../../../protocol/content';

/** `url` is null for an upload, and `fileId` for a link. */
export type DescribedRow = {
  id: string;
  orgId: string;
  title: string;
  type: ContentType;
  url: string | null;
  fileId: string | null;
};

export type ContentTables = {
  /** Never changed, so what a call was shown stays as it was. */
  files: {
    id: string;
    orgId: string;
    /** Where a file that is not an upload is fetched from. */
    sourceUrl: string | null;
    mediaType: string | null;
    bytes: Buffer | null;
  };
  contentItems: DescribedRow & {
    /** The title folded for sorting. */
    nameKey: string;
    createdBy: string;
    updatedAt: number;
  };
  sharedItems: DescribedRow & {
    sessionId: string;
    sharedBy: string;
    sharedByName: string;
    contentId: string | null;
    page: number;
    /** 1 for the one that is open for everyone. */
    shown: 0 | 1;
    sharedAt: number;
    arrival: number;
  };
  chatMessages: {
    sessionId: string;
    senderId: string;
    id: string;
    senderName: string;
    text: string;
    sentAt: number;
    rev: number;
  };
};

export type ContentRow = Selectable<ContentTables['contentItems']>;
export type SharedRow = Selectable<ContentTables['sharedItems']>;
