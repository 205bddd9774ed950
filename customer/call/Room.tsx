import { CallMeBack } from '../callback';
import './room.css';
import { call } from 'ionicons/icons';
import type { JSX } from 'preact';
import { Stage } from '../../media/stage/Stage';
import type { Visit } from '../../protocol/visits';
import { useCallWindow } from '../embedded/useCallWindow';
import { engine } from '../engine';
import { usePanels } from '../panels/usePanels';
import { t } from '../strings';
import { Masthead } from '../ui/Masthead';
import type { VisitClient } from '../visit/VisitClient';
import { CallStatus } from './CallStatus';
import { Control } from './Control';
import { DeviceControls } from './DeviceControls';
import { Elapsed } from './Elapsed';
import { Picture } from './Picture';
import { useAnswerAlert } from './useAnswerAlert';
import { useExtras } from './useExtras';
import { useNotice } from './useNotice';
import { usePoint } from './usePoint';
import { useVisibleArea } from './useVisibleArea';
import { useWakeLock } from './useWakeLock';
import { Waiting } from './Waiting';

type Props = { client: VisitClient; visit: Visit };

/** The wait and the call. They are one tree, so that the stage stays mounted from one to the other. */
export function Room({ client, visit }: Props): JSX.Element {
  const { connection, pass, state } = client;
  const { seat } = state.desk;
  const transfer = seat?.session.transfer;
  const online = state.link.status === 'online';
  const panels = usePanels();
  const { extras, failed } = useExtras(seat !== null);
  const [notice, notify] = useNotice(connection);
  const point = usePoint(connection, seat?.id);
  const leave = (): void => client.leave();
  useWakeLock();
  useVisibleArea();
  useCallWindow(seat !== null, panels);
  useAnswerAlert(
    seat?.session.participants.some(({ kind }) => kind === 'agent') ?? false,
  );

  return (
    <div class={seat ? 'frame live' : 'frame'}>
      <Masthead organisation={visit.organisationName}>
        {seat && (
          <Elapsed connection={connection} since={seat.session.startedAt} />
        )}
      </Masthead>
      <main class={seat ? 'room' : 'sheet'}>
        {seat ? (
          <h1 class="visually-hidden">{t('pageTitle')}</h1>
        ) : (
          <Waiting visit={visit} state={state} />
        )}
        <div class={seat ? 'call' : 'mirror'} data-panel={panels.size}>
          {seat && (
            <CallStatus online={online} notice={notice}>
              {extras && online && transfer?.state === 'pending' && (
                <extras.TransferStatus
                  transfer={transfer}
                  place={state.place}
                />
              )}
              {failed && <p>{t('panelFailed')}</p>}
              {extras && seat.session.hold && (
                <extras.HoldStatus
                  connection={connection}
                  seat={seat}
                  since={seat.session.hold.since}
                  online={online}
                />
              )}
              {extras && (
                <extras.PhotoQuestion
                  connection={connection}
                  token={pass.token}
                  seat={seat}
                  notify={notify}
                />
              )}
              {extras && <extras.SharingStatus panels={panels} />}
            </CallStatus>
          )}
          <Picture>
            <Stage engine={engine} point={point} />
          </Picture>
          {seat && extras && (
            <extras.Panels
              panels={panels}
              connection={connection}
              token={pass.token}
              seat={seat}
              online={online}
              notify={notify}
            />
          )}
          <div class="controls" role="group" aria-label={t('controls')}>
            <DeviceControls />
            {seat && extras && <extras.PanelButtons panels={panels} />}
            {seat && (
              <Control
                icon={call}
                label={t('end')}
                name={t('endCall')}
                tone="danger"
                onPress={leave}
              />
            )}
          </div>
        </div>
        {!seat && (
          <div class="actions">
            {visit.waiting && (
              <CallMeBack
                client={client}
                prominent={
                  state.place?.agentsOnline === false ||
                  Boolean(state.place?.closed)
                }
              />
            )}
            <button class="button" onClick={leave}>
              {t(visit.startsAt ? 'comeBackLater' : 'leaveQueue')}
            </button>
          </div>
        )}
      </main>
    </div>
  );
}
