import { documentTextOutline, imageOutline, linkOutline } from 'ionicons/icons';
import type { ContentType } from '../../protocol/content';

export const itemIcons: Record<ContentType, string> = {
  pdf: documentTextOutline,
  image: imageOutline,
  link: linkOutline,
};
