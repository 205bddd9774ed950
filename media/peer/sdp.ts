const START_KBPS = 1000;

/**
 * Tunes how this side sends, which the remote description governs: video starts at
 * 1 Mbit/s rather than 300 kbit/s, and silence costs almost nothing.
 */
export function tuneRemoteSdp(sdp: string): string {
  return sdp
    .split(/^(?=m=)/m)
    .map(tuneSection)
    .join('');
}

function tuneSection(section: string): string {
  let tuned = section;
  for (const [line, payload, codec] of section.matchAll(
    /^a=rtpmap:(\d+) (opus|VP8|VP9|H264|AV1)\/.*/gim,
  )) {
    const setting =
      codec?.toLowerCase() === 'opus'
        ? 'usedtx=1'
        : `x-google-start-bitrate=${START_KBPS}`;
    const format = `a=fmtp:${payload} `;
    tuned = tuned.includes(format)
      ? tuned.replace(format, `${format}${setting};`)
      : tuned.replace(line, `${line}\r\n${format}${setting}`);
  }
  return tuned;
}
