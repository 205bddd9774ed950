import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  choosable,
  DEVICE_MENUS,
  type DeviceMenuName,
} from '../../../client/deviceMenu';
import { mediaRoom, useMediaState } from '../../media';
import { sizes } from '../../theme';
import { DoneDialog, Icon, Touchable } from '../kit';
import { DeviceChoices } from './DeviceChoices';

/** The arrow beside the microphone's or the camera's control, and what it opens. */
export function DeviceMenu({
  name,
}: {
  name: DeviceMenuName;
}): ReactElement | null {
  const { t } = useTranslation('desk');
  const kinds = choosable(useMediaState(mediaRoom), DEVICE_MENUS[name]);
  const [open, setOpen] = useState(false);
  const label = t(`devices.choose.${name}`);
  return kinds.length === 0 ? null : (
    <>
      <Touchable
        aria-label={label}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={styles.arrow}
      >
        <Icon name="chevron-up" size={18} color="onInkSecondary" />
      </Touchable>
      {open && (
        <DoneDialog title={label} onClose={() => setOpen(false)}>
          <DeviceChoices kinds={kinds} />
        </DoneDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // It uses the room that the round buttons leave on each side, and leans towards its own.
  arrow: {
    width: sizes.touch,
    height: 48,
    marginHorizontal: -6,
    paddingLeft: 4,
    zIndex: 1,
    justifyContent: 'center',
  },
});
