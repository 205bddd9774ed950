import type { ComponentChildren, JSX } from 'preact';
import type { Session } from '../../protocol/sessions';
import { t } from '../strings';
import type { VisitState } from '../visit/state';
import { placeLine, transferLine } from './wording';

type Props = {
  session: Session;
  state: VisitState;
  notice: string | null;
  children: ComponentChildren;
};

function lasting({ session: { transfer }, state }: Props): string[] {
  const { link, place } = state;
  if (link.status !== 'online') {
    return [t('reconnecting')];
  }
  if (transfer?.state !== 'pending') {
    return [];
  }
  if (!place || transfer.warm) {
    return [transferLine(transfer)];
  }
  return [
    transferLine(transfer),
    place.agentsOnline
      ? placeLine(place)
      : t('nobodyOnline', { topic: transfer.toName }),
  ];
}

/** Says what is going on whenever the picture alone does not. */
export function CallStatus(props: Props): JSX.Element {
  const [headline, detail] = lasting(props);
  return (
    <div class="call-status" role="status">
      {headline && (
        <p>
          <span class="spinner" />
          <span>
            {headline}
            {detail && <small>{detail}</small>}
          </span>
        </p>
      )}
      {props.children}
      {props.notice && <p>{props.notice}</p>}
    </div>
  );
}
