import type { ContentItem, Viewable } from '../../protocol/content';
import type { SharedItem } from '../../protocol/share';
import type { Config } from '../config';
import type {
  ContentRow,
  DescribedRow,
  SharedRow,
} from '../schema/tables/content';

function viewable(
  { publicUrl }: Config,
  { id, title, type, url, fileId }: DescribedRow,
): Viewable {
  return {
    id,
    title,
    type,
    url: url ?? `${publicUrl}/files/${fileId}`,
    fileId,
    uploaded: url === null,
  };
}

export function contentView(config: Config, row: ContentRow): ContentItem {
  const { orgId, createdBy, updatedAt } = row;
  return { ...viewable(config, row), orgId, createdBy, updatedAt };
}

export function sharedView(config: Config, row: SharedRow): SharedItem {
  const {
    sessionId,
    sharedBy,
    sharedByName,
    contentId,
    page,
    scroll,
    sharedAt,
  } = row;
  return {
    ...viewable(config, row),
    sessionId,
    sharedBy,
    sharedByName,
    contentId,
    page,
    scroll,
    sharedAt,
  };
}
