import type { CSSProperties, ReactElement } from 'react';
import { LINK_SANDBOX } from '../../../client/share';
import { colors } from '../../theme';
import type { LinkViewProps } from './LinkView.types';

export const LINKS_ARE_FRAMED: boolean = true;

export function LinkView({ url, title }: LinkViewProps): ReactElement {
  return (
    <iframe
      src={url}
      title={title}
      sandbox={LINK_SANDBOX}
      referrerPolicy="no-referrer"
      style={style}
    />
  );
}

const style: CSSProperties = { flex: 1, border: 0, background: colors.surface };
