export const stage = {
  title: 'Video',
  loading: 'Starting video…',
  unreachable: "Video didn't load. Trying again…",
  noWebRtc:
    'This browser can’t make video calls. Use Safari, Chrome, Edge or Firefox, with Lockdown Mode off for this site.',
  appOutdated: 'This app is too old for your server’s video. Update the app.',
  serverOutdated:
    'Your server is too old for this app’s video. Ask your administrator to update it.',
} as const;
