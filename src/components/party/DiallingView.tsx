import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Seat } from '../../../protocol/events';
import { useAppDispatch, useConnection } from '../../hooks';
import { useFocusWhile } from '../../platform/input/focus';
import { leaveCall } from '../../store/calls';
import { space } from '../../theme';
import { Button, Text } from '../kit';
import { InvitationLink } from './InvitationLink';
import { isPending } from './rules';
import { useInvitationStatus } from './useInvitationStatus';

type Props = { seat: Seat };

/** An outbound call until it is answered. */
export function DiallingView({ seat: { session } }: Props): ReactElement {
  const { t } = useTranslation('party');
  const dispatch = useAppDispatch();
  const connection = useConnection();
  const invitation = session.invitations.find(isPending);
  const status = useInvitationStatus(invitation);
  const view = useFocusWhile(true);
  return (
    <ScrollView contentContainerStyle={styles.ground}>
      <View ref={view} role="main" style={styles.column}>
        <View style={styles.who}>
          <Text variant="label" color="onInkSecondary">
            {t('dial.calling')}
          </Text>
          <Text
            role="heading"
            variant="headline"
            color="onInk"
            style={styles.name}
          >
            {session.partyName}
          </Text>
          <Text tabular color="onInkSecondary">
            {status}
          </Text>
        </View>
        {invitation && <InvitationLink invitation={invitation} />}
        <Button
          variant="danger"
          icon="close"
          label={t('dial.cancel')}
          onPress={() => dispatch(leaveCall(connection))}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  ground: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
  },
  column: { width: '100%', maxWidth: 420, gap: space.xl },
  who: { alignItems: 'center', gap: space.sm },
  name: { textAlign: 'center' },
});
