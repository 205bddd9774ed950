let made = 0;

/** Just enough of RTCPeerConnection's offer and answer rules to catch a handshake that breaks them. */
export class FakeConnection {
  id = ++made;
  generation = 0;
  signalingState = 'stable';
  localDescription: { sdp: string } | null = null;
  remoteDescription: { sdp: string } | null = null;
  remoteCandidates: string[] = [];
  onicecandidate = (_event: unknown) => {};

  constructor(public configuration: RTCConfiguration) {}

  addTransceiver() {}

  getTransceivers() {
    return [];
  }

  setConfiguration(configuration: RTCConfiguration) {
    this.configuration = configuration;
  }

  async createOffer() {
    return { sdp: `${this.id}.${++this.generation}` };
  }

  /** An answer is its own name, then that of the offer which it answers. */
  async setLocalDescription(offer?: { sdp: string }) {
    const sdp =
      offer?.sdp ??
      `${this.id}.${++this.generation} ${this.remoteDescription!.sdp}`;
    this.localDescription = { sdp };
    this.signalingState = offer ? 'have-local-offer' : 'stable';
    const candidate = { candidate: sdp, toJSON: () => ({ candidate: sdp }) };
    queueMicrotask(() => this.onicecandidate({ candidate }));
  }

  async setRemoteDescription({ type, sdp }: { type: string; sdp: string }) {
    const peerOf = (description: string) => description.split('.')[0];
    if (
      this.remoteDescription &&
      peerOf(this.remoteDescription.sdp) !== peerOf(sdp)
    ) {
      throw new DOMException('', 'AnotherPeerError');
    }
    if (type === 'answer' && sdp.split(' ')[1] !== this.localDescription?.sdp) {
      throw new DOMException('', 'StaleAnswerError');
    }
    this.remoteDescription = { sdp };
    this.signalingState = type === 'offer' ? 'have-remote-offer' : 'stable';
  }

  async addIceCandidate({ candidate }: { candidate: string }) {
    this.remoteCandidates.push(candidate);
  }

  close() {
    this.signalingState = 'closed';
  }

  reaches(other: FakeConnection) {
    const theirs = other.localDescription?.sdp ?? '';
    return (
      this.signalingState === 'stable' &&
      this.remoteDescription?.sdp === theirs &&
      this.remoteCandidates.includes(theirs)
    );
  }
}
