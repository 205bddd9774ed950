export const stage = {
  title: 'Video',
  loading: 'Starting video…',
  unreachable: "Video didn't load. Trying again…",
  appOutdated: 'This app is too old for your server’s video. Update the app.',
  serverOutdated:
    'Your server is too old for this app’s video. Ask your administrator to update it.',
} as const;
