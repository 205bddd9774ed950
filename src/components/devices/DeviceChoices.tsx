import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { choosable, rowsOf } from '../../../client/deviceMenu';
import type { DeviceKind } from '../../../protocol/media';
import { mediaRoom, useMediaState } from '../../media';
import { sizes, space } from '../../theme';
import { Icon, Text, Touchable } from '../kit';

/** A list to choose from for each of the kinds, where this platform offers a choice. */
export function DeviceChoices({
  kinds,
}: {
  kinds: DeviceKind[];
}): ReactElement {
  const { t } = useTranslation('desk', { keyPrefix: 'devices' });
  const state = useMediaState(mediaRoom);
  return (
    <View style={styles.lists}>
      {choosable(state, kinds).map(kind => (
        <View key={kind} role="radiogroup" aria-label={t(kind)}>
          <Text variant="rowTitle">{t(kind)}</Text>
          {rowsOf(kind, state.devices[kind], t('default')).map(
            ({ id, label }) => {
              const chosen = id === state.devices[kind].current;
              return (
                <Touchable
                  key={id}
                  role="radio"
                  aria-label={label}
                  aria-checked={chosen}
                  onPress={() => mediaRoom.chooseDevice(kind, id)}
                  style={styles.row}
                >
                  <Icon
                    name={chosen ? 'radio-button-on' : 'radio-button-off'}
                    color={chosen ? 'ink' : 'secondary'}
                  />
                  <Text style={styles.label}>{label}</Text>
                </Touchable>
              );
            },
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lists: { gap: space.lg },
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  label: { flex: 1 },
});
