import type { JSX } from 'preact';
import { useCallback, useState } from 'preact/hooks';
import { codeOf, isTransient } from '../../client/refusals';
import type { VisitorPass } from '../../protocol/queue';
import type { LinkPreview } from '../../protocol/sessions';
import { engine } from '../engine';
import { request } from '../http';
import { currentLanguage } from '../language';
import { t } from '../strings';
import { ActionButton } from '../ui/ActionButton';
import { Sheet } from '../ui/Sheet';
import { DeviceCheck } from './DeviceCheck';
import { Fetched } from './Fetched';

type Props = { code: string; onJoined: (pass: VisitorPass) => void };

type Preview = LinkPreview & { missed?: true };

/** The link of an outbound call that rang out is refused, but can call back. */
async function readPreview(code: string): Promise<Preview> {
  const body = { code };
  try {
    return await request('POST', '/invitations/preview', { body });
  } catch (refusal) {
    if (codeOf(refusal) !== 'link_expired') {
      throw refusal;
    }
    const call = await request<LinkPreview>('POST', '/invitations/missed', {
      body,
    });
    return { ...call, missed: true };
  }
}

/** Who invites, the device check, and only then the step that uses the link up. */
export function GuestEntry({ code, onJoined }: Props): JSX.Element {
  const [retryKey] = useState(() => crypto.randomUUID());
  const loadPreview = useCallback(() => readPreview(code), [code]);

  async function join(
    step: 'redeem' | 'return',
    showRefusal: () => void,
  ): Promise<void> {
    try {
      onJoined(
        await request('POST', `/invitations/${step}`, {
          body: { code, retryKey, language: currentLanguage() },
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
      {({ organisationName, inviterName, displayName, missed }, reload) => (
        <Sheet organisation={organisationName}>
          <DeviceCheck
            title={t(missed ? 'missedTitle' : 'invitedTitle', {
              inviter: inviterName,
            })}
            text={t(missed ? 'missedText' : 'invitedText', {
              name: displayName,
            })}
          >
            <ActionButton
              label={t(missed ? 'returnCall' : 'joinCall')}
              act={() => join(missed ? 'return' : 'redeem', reload)}
            />
          </DeviceCheck>
        </Sheet>
      )}
    </Fetched>
  );
}
