// Shown on the organisation's own pages, by scripts too small to carry i18next. The build runs it for them.

export const button = {
  call: 'Video call',
  nobody: 'Nobody is available right now',
  failed: "This didn't load. Reload the page to try again.",
};

export const callWindow = {
  title: 'Video call',
  close: 'Close',
  minimise: 'Minimise the call',
  enlarge: 'Enlarge the call',
  move: 'Move the call to another corner',
  stop: 'Stop',
  stopSharing: 'Stop sharing this page',
};
