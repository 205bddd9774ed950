import * as z from 'zod/mini';
import { contentLimits } from './contentLimits';
import { Id, Time } from './fields';
import { isVisible, tidyLine } from './names';
import { WebAddress } from './webAddress';

/** What a browser's file picker offers. Windows knows no media type for HEIC, hence the endings. */
export const PICKABLE_FILES =
  'application/pdf,image/jpeg,image/png,image/gif,image/webp,image/avif,image/heic,image/heif,.heic,.heif';

export const ContentType = z.enum(['pdf', 'image', 'link']);
export type ContentType = z.infer<typeof ContentType>;

export const Title = z
  .string()
  .check(
    z.overwrite(tidyLine),
    z.refine(isVisible, 'title_blank'),
    z.maxLength(contentLimits.titleLength, 'title_too_long'),
  );

/** A file's name as a title, which may be empty. */
export function titleFromFileName(name: string): string {
  const tidy = tidyLine(name.replace(/\.[a-z]\w{1,4}$/i, ''));
  // A cut must not leave half of a surrogate pair.
  return tidy
    .slice(0, contentLimits.titleLength)
    .replace(/[\ud800-\udbff]$/, '');
}

/** What a library item and a shared item both are. */
export const Viewable = z.object({
  id: Id,
  title: z.string(),
  type: ContentType,
  /** Another site's address, or this server's for an upload. */
  url: z.string(),
  /** A PDF or image is read from `/files/{fileId}`, wherever it is kept. Null for a link. */
  fileId: z.nullable(Id),
  uploaded: z.boolean(),
});
export type Viewable = z.infer<typeof Viewable>;

export const ContentItem = z.extend(Viewable, {
  orgId: Id,
  createdBy: Id,
  updatedAt: Time,
});
export type ContentItem = z.infer<typeof ContentItem>;

/** POST /content */
export const NewContent = z.object({
  title: Title,
  type: ContentType,
  url: WebAddress,
});
export type NewContent = z.infer<typeof NewContent>;

/** PUT /content/{id}. Only the title of an upload can change. */
export const ContentEdit = z.partial(NewContent);
export type ContentEdit = z.infer<typeof ContentEdit>;
