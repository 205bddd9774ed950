import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Invitation } from '../../../protocol/sessions';
import { cancelInvitation } from '../../api/sessions';
import { useAction } from '../../hooks';
import { space } from '../../theme';
import { Button, ErrorBanner, ListRow } from '../kit';
import { InvitationLink } from './InvitationLink';
import { isPending } from './rules';
import { useInvitationStatus } from './useInvitationStatus';

type Props = { sessionId: string; invitation: Invitation };

export function InvitationRow({ sessionId, invitation }: Props): ReactElement {
  const { t } = useTranslation(['party', 'common']);
  const { id, displayName: name, link } = invitation;
  const cancel = useAction(() => cancelInvitation(sessionId, id));
  const pending = isPending(invitation);
  return (
    <>
      <ListRow
        icon={pending ? 'hourglass-outline' : 'close'}
        title={name}
        subtitle={useInvitationStatus(invitation)}
        actions={
          pending && (
            <Button
              variant="text"
              label={t('common:cancel')}
              accessibilityLabel={t('invitation.cancelNamed', { name })}
              busy={cancel.busy}
              onPress={() => cancel.run()}
            />
          )
        }
      />
      <ErrorBanner error={pending && cancel.error} onRetry={cancel.retry} />
      {link ? (
        <View style={styles.link}>
          <InvitationLink invitation={invitation} />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
