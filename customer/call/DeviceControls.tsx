import {
  cameraReverse,
  mic,
  micOff,
  videocam,
  videocamOff,
} from 'ionicons/icons';
import type { JSX } from 'preact';
import { useMediaState } from '../../media/stage/useMediaState';
import { engine } from '../engine';
import { t } from '../strings';
import { Control } from './Control';
import { DeviceMenuButton } from './DeviceMenuButton';

export function DeviceControls(): JSX.Element {
  const { muted, cameraOn, canSwitchCamera } = useMediaState(engine);
  return (
    <>
      <Control
        icon={muted ? micOff : mic}
        label={t(muted ? 'unmute' : 'mute')}
        tone={muted ? 'lit' : 'plain'}
        onPress={() => engine.mute(!muted)}
      />
      <DeviceMenuButton name="microphone" />
      <Control
        icon={cameraOn ? videocam : videocamOff}
        label={t('camera')}
        name={t(cameraOn ? 'cameraOff' : 'cameraOn')}
        tone={cameraOn ? 'plain' : 'lit'}
        onPress={() => engine.camera(!cameraOn)}
      />
      <DeviceMenuButton name="camera" />
      {canSwitchCamera && cameraOn && (
        <Control
          icon={cameraReverse}
          label={t('switch')}
          name={t('switchCamera')}
          onPress={() => engine.switchCamera()}
        />
      )}
    </>
  );
}
