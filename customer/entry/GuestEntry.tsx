import type { JSX } from 'preact';
import { useCallback, useState } from 'preact/hooks';
import { isTransient } from '../../client/refusals';
import type { VisitorPass } from '../../protocol/queue';
import type { LinkPreview } from '../../protocol/sessions';
import { engine } from '../engine';
import { request } from '../http';
import { t } from '../strings';
import { ActionButton } from '../ui/ActionButton';
import { Sheet } from '../ui/Sheet';
import { DeviceCheck } from './DeviceCheck';
import { Fetched } from './Fetched';

type Props = { code: string; onJoined: (pass: VisitorPass) => void };

/** Who invites, the device check, and only then the step that uses the link up. */
export function GuestEntry({ code, onJoined }: Props): JSX.Element {
  const [retryKey] = useState(() => crypto.randomUUID());
  const loadPreview = useCallback(
    () =>
      request<LinkPreview>('POST', '/invitations/preview', { body: { code } }),
    [code],
  );

  async function join(showRefusal: () => void): Promise<void> {
    try {
      onJoined(
        await request('POST', '/invitations/redeem', {
          body: { code, retryKey },
        }),
      );
    } catch (error) {
      if (isTransient(error)) {
        throw error;
      }
      engine.setPreview(false);
      showRefusal();
    }
  }

  return (
    <Fetched load={loadPreview} refusedTitle={t('cannotJoin')}>
      {({ organisationName, inviterName, displayName }, reload) => (
        <Sheet organisation={organisationName}>
          <DeviceCheck
            title={t('invitedTitle', { inviter: inviterName })}
            text={t('invitedText', { name: displayName })}
          >
            <ActionButton label={t('joinCall')} act={() => join(reload)} />
          </DeviceCheck>
        </Sheet>
      )}
    </Fetched>
  );
}
