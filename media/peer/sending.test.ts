import { expect, test } from 'vitest';
import { videoParameters } from './encoding';
import { readSignal, readStatus } from './messages';
import { tuneRemoteSdp } from './sdp';

test.each([
  ['camera', 'large', 720, 'opening', 4, 'maintain-resolution'],
  ['camera', 'large', 720, 'fixed', 1, 'maintain-resolution'],
  ['camera', 'large', 720, 'released', 1, 'balanced'],
  ['camera', 'large', 180, 'opening', 1, 'maintain-resolution'],
  ['camera', 'thumbnail', 720, 'opening', 4, 'maintain-resolution'],
  ['screen', 'large', 1080, 'released', 1, 'maintain-resolution'],
] as const)(
  'a %s drawn %s, of %i lines, when %s is scaled down by %i',
  (source, size, lines, phase, scale, preference) => {
    expect(videoParameters(source, size, lines, phase, 'clean')).toMatchObject({
      encoding: { active: true, scaleResolutionDownBy: scale },
      degradationPreference: preference,
    });
  },
);

test('nothing is encoded for someone who does not draw it', () => {
  expect(
    videoParameters('camera', 'hidden', 720, 'released', 'clean').encoding
      .active,
  ).toBe(false);
});

test('each section’s codecs are tuned once, with or without settings of their own', () => {
  const video = [
    'm=video 9',
    'a=rtpmap:96 VP8/90000',
    'a=rtpmap:97 rtx/90000',
    'a=fmtp:97 apt=96',
  ];
  const tuned = [
    'm=video 9',
    'a=rtpmap:96 VP8/90000',
    'a=fmtp:96 x-google-start-bitrate=1000',
    ...video.slice(2),
  ];
  const audio = ['v=0', 'm=audio 9', 'a=rtpmap:111 opus/48000/2'];
  expect(
    tuneRemoteSdp(
      [...audio, 'a=fmtp:111 useinbandfec=1', ...video, ...video].join('\r\n'),
      false,
    ).split('\r\n'),
  ).toEqual([
    ...audio,
    'a=rtcp-fb:111 nack',
    'a=fmtp:111 usedtx=1;useinbandfec=1',
    ...tuned,
    ...tuned,
  ]);
});

test('on a lossy line speech goes in longer packets, repeated only where the peer has RED', () => {
  const [opus, nack] = ['a=rtpmap:111 opus/48000/2', 'a=rtcp-fb:111 nack'];
  const red = 'a=rtpmap:63 red/48000/2';
  const tuned = [opus, 'a=ptime:40', nack];
  const tune = (...lines: string[]) =>
    tuneRemoteSdp(lines.join('\r\n'), true).split('\r\n');
  expect(tune('m=audio 9 RTP 111 63 9', opus, nack, red)).toEqual([
    'm=audio 9 RTP 63 111 9',
    ...tuned,
    red,
  ]);
  expect(tune('m=audio 9 RTP 111 9', opus)).toEqual([
    'm=audio 9 RTP 111 9',
    ...tuned,
  ]);
});

test('a peer’s malformed signal is dropped', () => {
  const signal = { by: 'a', connection: null, round: 0, candidates: [] };
  expect(readSignal(signal)).toEqual(signal);
  for (const fault of [
    { by: 1 },
    { round: '1' },
    { sdp: {} },
    { candidates: [null] },
    { candidates: Array(101).fill({ candidate: '' }) },
  ]) {
    expect(readSignal({ ...signal, ...fault })).toBeNull();
  }
});

test('a peer’s status can hold only known values', () => {
  for (const junk of [
    '{',
    'null',
    '{}',
    new ArrayBuffer(1),
    JSON.stringify({ wants: {}, more: 'x'.repeat(1000) }),
  ]) {
    expect(readStatus(junk)).toBeNull();
  }
  expect(
    readStatus(
      JSON.stringify({
        muted: 'yes',
        camera: '<b>',
        wants: { camera: 'hidden' },
        echoMs: '1',
      }),
    ),
  ).toEqual({
    muted: false,
    camera: 'on',
    sharingScreen: false,
    wants: { camera: 'hidden', screen: 'large' },
    quality: 'unknown',
    line: 'clean',
    echoMs: null,
    cutOffFrom: [],
  });
});
