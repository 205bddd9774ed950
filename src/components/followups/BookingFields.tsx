import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAddress } from '../../../protocol/callAddress';
import type { Booking } from '../../../protocol/followUps';
import { useRecordFollowUpQuery } from '../../api/followUps';
import { useConnection, useMe } from '../../hooks';
import { space } from '../../theme';
import { Field, Picker, Text } from '../kit';
import { dayChoices, timeChoices, tomorrow } from './dueChoices';

type Props = {
  sessionId: string;
  /** What the agent has chosen. The rest stays as the server has it. */
  value: Booking | undefined;
  error: string | undefined;
  onChange: (booking: Booking) => void;
};

/** When a follow-up is due, whose it is, and where its link goes. It needs no network. */
export function BookingFields({
  sessionId,
  value = {},
  error,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('followUps', { keyPrefix: 'booking' });
  const me = useMe();
  const now = useConnection().now();
  const known = useRecordFollowUpQuery(sessionId).data;
  const booked = known?.booked;
  const dueAt = value.dueAt ?? booked?.dueAt ?? tomorrow(now);
  const bookedOwner = booked?.skillId ?? booked?.agentId ?? me.id;
  const owners = new Map([
    [me.id, t('me')],
    ...me.skills.map(({ skillId, name }) => [skillId, name] as const),
  ]);
  if (!owners.has(bookedOwner)) {
    owners.set(bookedOwner, booked?.ownerName ?? '');
  }
  const chooseDue = (at: string): void =>
    onChange({ ...value, dueAt: Number(at) });

  function addressHint(): string {
    if (known?.callAddress) {
      return t('knownAddress', { address: formatAddress(known.callAddress) });
    }
    return t(known ? 'noAddress' : 'anyAddress');
  }

  return (
    <>
      {booked?.closedAs && <Text color="secondary">{t('closed')}</Text>}
      <View style={styles.row}>
        <Picker
          label={t('day')}
          value={String(dueAt)}
          options={dayChoices(dueAt, now)}
          onChange={chooseDue}
          containerStyle={styles.third}
        />
        <Picker
          label={t('time')}
          value={String(dueAt)}
          options={timeChoices(dueAt)}
          onChange={chooseDue}
          containerStyle={styles.third}
        />
        <Picker
          label={t('owner')}
          value={value.skillId ?? value.agentId ?? bookedOwner}
          options={[...owners].map(([id, label]) => ({ value: id, label }))}
          onChange={id =>
            onChange({
              ...value,
              agentId: id === me.id ? id : undefined,
              skillId: id === me.id || id === booked?.agentId ? undefined : id,
            })
          }
          containerStyle={styles.third}
        />
      </View>
      <Field
        label={t('address')}
        hint={addressHint()}
        error={error}
        value={value.callAddress ?? ''}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={text =>
          onChange({ ...value, callAddress: text.trim() ? text : undefined })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  third: { flexGrow: 1, flexBasis: 140 },
});
