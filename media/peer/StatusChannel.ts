import { readStatus, type Size, type Status } from './messages';

/** Trades statuses with one peer, over whichever connection is current. */
export class StatusChannel {
  theirs: Status;
  private channel: RTCDataChannel | null = null;
  private sent = '';

  /** `firstSize` is what the peer is taken to draw until it says. */
  constructor(
    firstSize: Size,
    private readonly ours: () => Status,
    private readonly onStatus: () => void,
  ) {
    this.theirs = {
      muted: false,
      camera: 'on',
      sharingScreen: false,
      wants: { camera: firstSize, screen: 'large' },
      quality: 'unknown',
      line: 'clean',
      echoMs: null,
      cutOffFrom: [],
    };
  }

  openOn(connection: RTCPeerConnection): void {
    this.channel = connection.createDataChannel('status', {
      negotiated: true,
      id: 0,
    });
    this.channel.onopen = () => this.repeat();
    this.channel.onmessage = ({ data }) => {
      this.theirs = readStatus(data) ?? this.theirs;
      this.onStatus();
    };
  }

  sendChanges(): void {
    const json = JSON.stringify(this.ours());
    if (json !== this.sent && this.channel?.readyState === 'open') {
      this.sent = json;
      this.channel.send(json);
    }
  }

  repeat(): void {
    this.sent = '';
    this.sendChanges();
  }
}
