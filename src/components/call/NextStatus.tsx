import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AfterWrapUp } from '../../../protocol/agents';
import { putAfterWrapUp } from '../../api/desk';
import { useAction, useAppSelector, useMe } from '../../hooks';
import { selectOnline, selectStatus } from '../../store/selectors';
import { sizes, space } from '../../theme';
import {
  DoneDialog,
  ErrorBanner,
  Icon,
  Segmented,
  StatusBadge,
  Text,
  Touchable,
} from '../kit';

/** The status during a call, and the way to choose the one that follows its wrap-up. */
export function NextStatus(): ReactElement {
  const { t } = useTranslation(['desk', 'common']);
  const status = useAppSelector(selectStatus);
  const online = useAppSelector(selectOnline);
  const { afterWrapUp } = useMe();
  const choose = useAction(putAfterWrapUp);
  const [open, setOpen] = useState(false);
  const title = t('status.next.title');

  if (!online) {
    return <StatusBadge status={status} />;
  }
  return (
    <>
      <Touchable
        aria-label={t('status.next.button', {
          now: t(`common:status.${status}`),
          next: t(`common:status.${afterWrapUp}`),
        })}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <StatusBadge status={status} />
        {afterWrapUp === 'away' && (
          <Text variant="label" color="onInk">
            {t('status.next.away')}
          </Text>
        )}
        <Icon name="chevron-down" size={16} color="onInkSecondary" />
      </Touchable>
      {open && (
        <DoneDialog title={title} onClose={() => setOpen(false)}>
          <Segmented
            label={title}
            value={afterWrapUp}
            options={AfterWrapUp.options.map(value => ({
              value,
              label: t(`common:status.${value}`),
            }))}
            onChange={choose.run}
          />
          <ErrorBanner error={choose.error} onRetry={choose.retry} />
        </DoneDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
