import type { Generated, Selectable } from 'kysely';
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
    size: Generated<number>;
    /** SHA-256, in hex. */
    digest: string | null;
    /** 1 for an image that may still say where it was taken. It is saved again when first read. */
    unchecked: Generated<0 | 1>;
  };
  fileParts: { fileId: string; start: number; bytes: Buffer };
  /** Only for an organisation whose cap is not the default. */
  storageCaps: { orgId: string; megabytes: number };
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
    /** How far that page is scrolled, from 0 to 1. */
    scroll: Generated<number>;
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
    aside: Generated<0 | 1>;
    sentAt: number;
    rev: number;
  };
};

export type FileRow = Selectable<ContentTables['files']>;
export type ContentRow = Selectable<ContentTables['contentItems']>;
export type SharedRow = Selectable<ContentTables['sharedItems']>;
