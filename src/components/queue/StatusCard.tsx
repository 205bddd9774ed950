import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChosenStatus } from '../../../protocol/agents';
import { useAction, useAppDispatch, useAppSelector, useMe } from '../../hooks';
import { chooseStatus } from '../../store/calls';
import { selectOnline, selectStatus } from '../../store/selectors';
import { radius, space, tones } from '../../theme';
import {
  Badge,
  Button,
  ErrorBanner,
  Segmented,
  statusLooks,
  Text,
} from '../kit';
import { WrapUpCountdown } from '../records/WrapUpCountdown';

export function StatusCard(): ReactElement {
  const { t } = useTranslation(['desk', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { skills, wrapUp } = useMe();
  const status = useAppSelector(selectStatus);
  const online = useAppSelector(selectOnline);
  const change = useAction((chosen: ChosenStatus) =>
    dispatch(chooseStatus(chosen)),
  );

  return (
    <View style={styles.card}>
      <View style={styles.section}>
        <Text variant="rowTitle" role="heading">
          {t('status.label')}
        </Text>
        <Segmented
          label={t('status.label')}
          value={status === 'wrapup' ? null : status}
          disabled={!online || status === 'wrapup'}
          options={ChosenStatus.options.map(value => ({
            value,
            label: t(`common:status.${value}`),
            icon: statusLooks[value].icon,
            iconColor: tones[statusLooks[value].tone].color,
          }))}
          onChange={change.run}
        />
        <ErrorBanner
          error={change.error}
          onRetry={change.retry}
          onDismiss={change.clear}
          style={styles.error}
        />
        {online && (
          <Text variant="detail" color="secondary">
            {change.busy ? t('status.changing') : t(`status.hint.${status}`)}
          </Text>
        )}
        {online && wrapUp && (
          <View style={styles.wrap}>
            <Button
              label={t('status.finishWrapUp')}
              onPress={() => navigation.navigate('WrapUp', wrapUp)}
            />
            <WrapUpCountdown endsAt={wrapUp.endsAt} />
          </View>
        )}
      </View>
      <View style={styles.section}>
        <Text variant="rowTitle" role="heading">
          {t('skills.label')}
        </Text>
        {skills.length === 0 && (
          <Text variant="detail" color="secondary">
            {t('skills.none')}
          </Text>
        )}
        <View style={styles.wrap}>
          {skills.map(({ skillId, name, level }) => (
            <Badge key={skillId} label={t('skills.level', { name, level })} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xl, padding: space.lg },
  section: { gap: space.md },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  error: { borderRadius: radius.control },
});
