import { type RefObject, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import type { ScreenSource } from '../../../protocol/media';
import { useToast } from '../../hooks';
import { mediaRoom, useMediaState } from '../../media';
import { captureView } from '../../platform/files/viewCapture';

export type ScreenShare = {
  /** How this device can share, if at all. */
  source: ScreenSource | null;
  active: boolean;
  failed: boolean;
  toggle: () => void;
};

const FRAME_GAP_MS = 400;

/** Without screen capture, a tablet sends pictures of `panel`, and stops when it is out of view. */
export function useScreenShare(
  panel: RefObject<View | null>,
  inView: boolean,
): ScreenShare {
  const { t } = useTranslation('share');
  const toast = useToast();
  const { canShareDisplay, screen, screenFailed } = useMediaState(mediaRoom);
  const source = canShareDisplay ? 'display' : captureView && 'frames';

  useEffect(() => {
    if (screen !== 'frames') {
      return;
    }
    if (!inView) {
      mediaRoom.shareScreen(null);
      return;
    }
    let stopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const sendFrame = (): void => {
      captureView?.(panel).then(
        frame => {
          if (!stopped) {
            mediaRoom.pushScreenFrame(frame);
            timer = setTimeout(sendFrame, FRAME_GAP_MS);
          }
        },
        () => {
          if (!stopped) {
            mediaRoom.shareScreen(null);
            toast(t('screen.captureFailed'));
          }
        },
      );
    };
    sendFrame();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [screen, inView, panel, t, toast]);

  return {
    source,
    active: screen !== null,
    failed: screenFailed,
    toggle: () => mediaRoom.shareScreen(screen ? null : source),
  };
}
