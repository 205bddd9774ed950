import type { LossGrade, Size, VideoSource } from './messages';

/**
 * Left alone, a browser starts at 180p and takes 20 s to reach 720p. So the camera opens at
 * 180p for a quick first frame, is then fixed at full size, and is released to adapt after that.
 */
export type StartPhase = 'opening' | 'fixed' | 'released';

export type SendParameters = {
  encoding: RTCRtpEncodingParameters;
  degradationPreference?: RTCDegradationPreference;
};

type Limits = { lines: number; maxFramerate: number; maxBitrate: number };

const OPENING_LINES = 180;
/** Picture gives way to speech, in case it is what overfills the line. */
const BAD_LINE_BITRATE = 400_000;
const LIMITS: Record<VideoSource, Record<'large' | 'thumbnail', Limits>> = {
  camera: {
    large: { lines: 720, maxFramerate: 30, maxBitrate: 1_700_000 },
    thumbnail: { lines: 180, maxFramerate: 15, maxBitrate: 90_000 },
  },
  screen: {
    large: { lines: 1440, maxFramerate: 15, maxBitrate: 1_700_000 },
    thumbnail: { lines: 360, maxFramerate: 5, maxBitrate: 120_000 },
  },
};

/** What to send someone who draws this source at this size. `capturedLines` is its shorter side. */
export function videoParameters(
  source: VideoSource,
  size: Size,
  capturedLines: number,
  phase: StartPhase,
  line: LossGrade,
): SendParameters {
  const { lines, maxFramerate, maxBitrate } =
    LIMITS[source][size === 'large' ? size : 'thumbnail'];
  const isCamera = source === 'camera';
  const sentLines =
    isCamera && phase === 'opening' ? Math.min(lines, OPENING_LINES) : lines;
  return {
    encoding: {
      maxFramerate,
      maxBitrate:
        line === 'bad' ? Math.min(maxBitrate, BAD_LINE_BITRATE) : maxBitrate,
      active: size !== 'hidden',
      scaleResolutionDownBy: Math.max(1, capturedLines / sentLines),
    },
    // Text on a screen must stay sharp, however slowly it moves.
    degradationPreference:
      isCamera && phase === 'released' ? 'balanced' : 'maintain-resolution',
  };
}
