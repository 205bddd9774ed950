import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Seat } from '../../../protocol/events';
import { colors, sizes, space } from '../../theme';
import { Header, IconButton, Text, Touchable } from '../kit';
import type { CallPanel } from './CallPanel';
import { tabPanels } from './panels';
import { usePanel } from './usePanel';

type Props = { seat: Seat; panel: CallPanel };

function Tab({ seat, panel }: Props): ReactElement {
  const { t } = useTranslation('call');
  const { isOpen, open } = usePanel(panel);
  const count = Number(panel.useBadge?.(seat) ?? 0);
  const label = panel.label();
  return (
    <Touchable
      role="tab"
      aria-selected={isOpen}
      aria-label={count > 0 ? t('controls.unread', { label, count }) : label}
      onPress={open}
      style={[styles.tab, isOpen && styles.chosen]}
    >
      <Text variant="rowTitle" color={isOpen ? 'ink' : 'secondary'}>
        {label}
      </Text>
      {count > 0 && (
        <Text variant="badge" color="dangerText">
          {count}
        </Text>
      )}
    </Touchable>
  );
}

/** A panel's title, or the side pane's tabs, with Close. */
export function PanelHeader({ seat, panel }: Props): ReactElement {
  const { t } = useTranslation('call');
  const { close } = usePanel(panel);
  const label = panel.label();
  const closeButton = (
    <IconButton
      icon="close"
      label={t('closePanel', { label })}
      onPress={close}
    />
  );
  if (!tabPanels.includes(panel)) {
    return <Header title={label}>{closeButton}</Header>;
  }
  return (
    <View style={styles.header}>
      <View role="tablist" style={styles.tabs}>
        {tabPanels.map(tab => (
          <Tab key={tab.id} seat={seat} panel={tab} />
        ))}
      </View>
      {closeButton}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  tabs: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    minHeight: sizes.touch + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  chosen: { borderBottomColor: colors.ink },
});
