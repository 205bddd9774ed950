/** The video tiles, which agents see too. */
export const stage = {
  label: 'Video',
  you: 'You',
  role: { agent: 'Agent', customer: 'Customer', contact: 'Guest' },
  screenOf: '{{name}}’s screen',
  pin: 'Pin {{name}}',
  pinned: 'Pinned',
  pointedBy: '{{name}} is pointing here',
  tools: {
    show: 'Tools for {{name}}’s picture',
    point: 'Point',
    pointHint: 'Tap the spot to point at, or move it with the arrow keys',
    photo: 'Take photo',
  },
  muted: 'Muted',
  sharing: 'Sharing your screen',
  level: 'Microphone level',
  starting: 'Starting the camera…',
  camera: {
    off: 'Camera off',
    paused: 'Camera paused',
    unavailable: 'No camera',
  },
  apart: { agent: 'Stepped away', other: 'Elsewhere' },
  path: {
    connecting: 'Connecting…',
    reconnecting: 'Reconnecting…',
    failed: 'Cannot connect',
  },
  quality: {
    good: 'Good connection',
    fair: 'Fair connection',
    poor: 'Poor connection',
  },
  poor: {
    own: 'Your connection is poor.',
    theirs: '{{name}}’s connection is poor.',
    shared: 'The connection between you and {{name}} is poor.',
  },
  cutOff: '{{one}} and {{other}} cannot see or hear each other.',
  joined: '{{name}} joined',
  left: '{{name}} left',
  tapToPlay: 'Tap to turn on sound',
  retry: 'Try again',
  failure: {
    noReply: 'Cannot connect to {{name}}. Their device is not responding.',
    noRelay:
      'Cannot connect to {{name}}. A firewall is probably in the way, and this service has no video relay set up.',
    relayUnreachable:
      'Cannot connect to {{name}}. The video relay cannot be reached from here: a firewall or VPN may block it. Try another network.',
    theirNetwork:
      'Cannot connect to {{name}}. Their network seems to block video calls.',
    blocked:
      'Cannot connect to {{name}}. The video relay is not passing the call on.',
  },
  cameraFault: {
    denied: 'The camera is blocked. Allow it in your settings to be seen.',
    missing: 'No camera was found, so you will not be seen.',
    busy: 'Another app is using the camera, so you will not be seen.',
    unsupported: 'The camera works only on a secure (https) page.',
  },
  microphoneHint: {
    talkingMuted: 'You are muted. Unmute to be heard.',
    silent:
      'Your microphone gives no sound. Check its switch, or choose another.',
  },
  microphoneFault: {
    denied: 'The microphone is blocked. Allow it in your settings to be heard.',
    missing: 'No microphone was found, so you will not be heard.',
    busy: 'Another app is using the microphone, so you will not be heard.',
    unsupported: 'The microphone works only on a secure (https) page.',
  },
};
