const START_KBPS = 1000;
/** Twice the usual, so that a repeat spans a longer gap, and for fewer headers. */
const LOSSY_PACKET_MS = 40;

/**
 * Tunes how this side sends, which the remote description governs. Video starts at 1 Mbit/s
 * rather than 300 kbit/s, and lost speech is sent again when asked for.
 */
export function tuneRemoteSdp(sdp: string, repeatSpeech: boolean): string {
  return sdp
    .split(/^(?=m=)/m)
    .map(section =>
      section.startsWith('m=audio')
        ? tuneSpeech(section, repeatSpeech)
        : tuneVideo(section),
    )
    .join('');
}

function payloadsOf(section: string, codecs: string): string[] {
  const lines = new RegExp(`^a=rtpmap:(\\d+) (?:${codecs})/`, 'gim');
  return [...section.matchAll(lines)].map(([, payload = '']) => payload);
}

function addLine(section: string, payload: string, line: string): string {
  return section.replace(
    new RegExp(`^a=rtpmap:${payload} .*`, 'm'),
    `$&\r\n${line}`,
  );
}

function addSetting(section: string, payload: string, setting: string): string {
  const format = `a=fmtp:${payload} `;
  return section.includes(format)
    ? section.replace(format, `${format}${setting};`)
    : addLine(section, payload, format + setting);
}

function tuneVideo(section: string): string {
  return payloadsOf(section, 'VP8|VP9|H264|AV1').reduce(
    (tuned, payload) =>
      addSetting(tuned, payload, `x-google-start-bitrate=${START_KBPS}`),
    section,
  );
}

/**
 * On a clean line silence costs almost nothing (DTX). On a lossy one each packet repeats the one
 * before (RED), and silence is sent too, since a loss shows only when the next packet comes.
 */
function tuneSpeech(section: string, repeat: boolean): string {
  const [opus] = payloadsOf(section, 'opus');
  const [red] = payloadsOf(section, 'red');
  if (!opus) {
    return section;
  }
  const nack = `a=rtcp-fb:${opus} nack`;
  const tuned = section.includes(nack) ? section : addLine(section, opus, nack);
  if (!repeat) {
    return addSetting(tuned, opus, 'usedtx=1');
  }
  const longer = addLine(tuned, opus, `a=ptime:${LOSSY_PACKET_MS}`);
  return red ? listFirst(longer, red) : longer;
}

function listFirst(section: string, payload: string): string {
  return section.replace(/.*/, line => {
    const words = line.split(' ');
    const others = words.slice(3).filter(each => each !== payload);
    return [...words.slice(0, 3), payload, ...others].join(' ');
  });
}
