import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Seat } from '../../../protocol/events';
import { useAppDispatch, useAppSelector, useLandscape } from '../../hooks';
import { mediaRoom, useMediaState } from '../../media';
import { fullscreenToggled } from '../../store/callView';
import { space } from '../../theme';
import { DeviceMenu } from '../devices/DeviceMenu';
import { HoldButton } from '../hold/HoldButton';
import { EndButton } from '../party/EndButton';
import { CallButton } from './CallButton';
import type { CallPanel } from './CallPanel';
import { buttonPanels } from './panels';
import { usePanel } from './usePanel';

type Props = { seat: Seat };

const ONE_ROW_FROM = 800;

function DeviceButtons(): ReactElement {
  const { t } = useTranslation('call', { keyPrefix: 'controls' });
  const { muted, cameraOn, canSwitchCamera } = useMediaState(mediaRoom);
  return (
    <>
      <CallButton
        icon={muted ? 'mic-off' : 'mic'}
        caption={t(muted ? 'unmute' : 'mute')}
        look={muted ? 'on' : 'plain'}
        onPress={() => mediaRoom.mute(!muted)}
      />
      <DeviceMenu name="microphone" />
      <CallButton
        icon={cameraOn ? 'videocam' : 'videocam-off'}
        caption={t(cameraOn ? 'cameraOff' : 'cameraOn')}
        look={cameraOn ? 'plain' : 'on'}
        onPress={() => mediaRoom.camera(!cameraOn)}
      />
      <DeviceMenu name="camera" />
      {canSwitchCamera && (
        <CallButton
          icon="camera-reverse"
          caption={t('switchCameraShort')}
          label={t('switchCamera')}
          disabled={!cameraOn}
          onPress={() => mediaRoom.switchCamera()}
        />
      )}
    </>
  );
}

function PanelButton({
  seat,
  panel,
}: Props & { panel: CallPanel }): ReactElement {
  const { t } = useTranslation('call', { keyPrefix: 'controls' });
  const { isOpen, open, close } = usePanel(panel);
  const badge = panel.useBadge?.(seat);
  const disabled = panel.useDisabled?.(seat);
  const label = panel.label();
  return (
    <CallButton
      icon={panel.icon}
      caption={panel.caption?.() ?? label}
      label={
        typeof badge === 'number' && badge > 0
          ? t('unread', { label, count: badge })
          : label
      }
      look={isOpen ? 'on' : 'plain'}
      expanded={isOpen}
      badge={badge}
      disabled={disabled}
      onPress={isOpen ? close : open}
    />
  );
}

export function CallControls({ seat }: Props): ReactElement {
  const { t } = useTranslation('call', { keyPrefix: 'controls' });
  const dispatch = useAppDispatch();
  const fullscreen = useAppSelector(state => state.callView.fullscreen);
  const gap = useLandscape() && <View style={styles.gap} />;
  const narrow = useWindowDimensions().width < ONE_ROW_FROM;
  return (
    <View
      role="toolbar"
      aria-label={t('label')}
      style={[styles.bar, narrow && styles.twoRows]}
    >
      <DeviceButtons />
      <HoldButton seat={seat} />
      <CallButton
        icon={fullscreen ? 'contract' : 'expand'}
        caption={t(fullscreen ? 'exitFullscreenShort' : 'fullscreen')}
        label={t(fullscreen ? 'exitFullscreen' : 'fullscreen')}
        onPress={() => dispatch(fullscreenToggled())}
      />
      {gap}
      {buttonPanels.map(panel => (
        <PanelButton key={panel.id} seat={seat} panel={panel} />
      ))}
      {gap}
      <EndButton seat={seat} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: space.sm,
    paddingHorizontal: space.sm,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  // Six to a row, so that End is not left alone on the second.
  twoRows: {
    width: '100%',
    maxWidth: 430,
    alignSelf: 'center',
    paddingHorizontal: 0,
  },
  gap: { flexGrow: 1 },
});
