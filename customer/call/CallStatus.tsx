import type { ComponentChildren, JSX } from 'preact';
import { t } from '../strings';

type Props = {
  online: boolean;
  notice: string | null;
  children: ComponentChildren;
};

/** Says what is going on whenever the picture alone does not. */
export function CallStatus({ online, notice, children }: Props): JSX.Element {
  return (
    <div class="call-status" role="status">
      {!online && (
        <p>
          <span class="spinner" />
          {t('reconnecting')}
        </p>
      )}
      {children}
      {notice && <p>{notice}</p>}
    </div>
  );
}
