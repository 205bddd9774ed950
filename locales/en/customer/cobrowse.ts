/** The `cobrowse` namespace, in the agent app and on the customer's page alike. */
export const cobrowse = {
  title: 'Co-browse',
  address: 'Web address',
  addressExample: 'example.com/help',
  open: 'Open',
  back: 'Back',
  forward: 'Forward',
  reload: 'Reload',
  stop: 'Stop',
  stopLabel: 'Stop co-browsing',
  giveControl: 'Give control',
  takeControl: 'Take control',
  allow: 'Allow',
  decline: "Don't allow",
  dismiss: 'Dismiss',
  page: 'Shared page',
  loading: 'Loading the page',
  emptyTitle: 'Browse a page together',
  emptyHint:
    'Enter an https address. Everyone in the call sees the same page, and what is typed on it.',
  stopped: 'Co-browsing has stopped',
  youLead: 'You are leading',
  leads: '{{name}} is leading',
  someone: 'Someone',

  'viewer-following': '{{name}} is following',
  'viewer-loading': '{{name}} is loading the page',
  'viewer-away': '{{name}} is not looking',
  'viewer-disconnected': '{{name}} is reconnecting',
  'viewer-failed': 'The page failed for {{name}}',

  privateOwn: 'This page is private. The others cannot see it.',
  privateOther: '{{name}} is on a private page',
  privateHint: 'You will follow again when they leave it.',
  requested: '{{name}} wants to open {{site}}',
  awaiting: 'Waiting for an agent to allow {{site}}',
  declined: '{{site}} was not allowed.',

  'obstacle-form_post':
    'This form cannot be sent while co-browsing. Use it in your own browser.',
  'obstacle-form_secret':
    'This form was not sent, because it would show a private field to the others.',
  'obstacle-private_link':
    'That leads to another site, which cannot be opened from this page.',

  sites: 'Listed sites',
  listedHint:
    "Opens on the customer's device, with their sign-in, if they agree",
  askForTab: 'Ask to see their page',
  askForTabHint: 'They called from {{site}}',
  openHere: 'Open it here, without their sign-in',

  consentSite: 'Open {{site}} together?',
  consentTab: 'Share the page that you have open on {{site}}?',
  consentHint:
    '{{names}}, and anyone who joins this call, will see the page as you do, also when you are signed in. They can follow links and fill in fields. They cannot see password or card fields, or press a button that sends or pays. The addresses of the pages, but not what is on them, stay with the record of this call. You can stop at any time.',
  consentAgree: 'Share the page',
  consentDecline: 'Not now',
  consentAwaited: 'Waiting for {{name}} to agree',
  consentAwaitedHint: 'They have been asked to share {{site}}.',
  consentDeclined: '{{name}} chose not to share the page',
  consentDeclinedOwn: 'You are not sharing the page',
  seenBy: '{{names}} can see this page',
  seenByNext: 'The next agent will see this page',
  sharingTab: 'You are sharing the page behind this call.',

  'viewer-waiting': '{{name}} sees no page yet',
  seenAfterHold: 'The agent will see this page again after the hold',
  held: 'Co-browse is paused',
  heldHint: 'It goes on after the hold.',
  noHost: 'The page has closed',
  noHostHint: 'It will open again when the next agent joins.',
  hostAway: 'Waiting for {{name}} to open the page',
  hostReconnecting: 'The page is paused while {{name}} reconnects.',
  reopened: 'The page had to be opened again, so anything typed on it is gone.',
  partlyMirrored:
    'The others cannot see a frame, video or drawing on this page.',

  askedToPress: '{{name}} has highlighted something that only you can press.',
  onlyHostPresses: 'Only {{name}} can press that. It is highlighted for them.',
  onlyHostTypes: 'That field is private. Only {{name}} can type in it.',
  chooseFile: 'The page asks for a file, which only you can choose.',
  'host-file_picker':
    'The page asks for a file, which only {{name}} can choose.',
  'host-dialog':
    'The page is showing {{name}} a message, and waits for their answer.',
  'host-download':
    'The page offers a file. Only the device of {{name}} can download it.',
  'obstacle-too_large': 'This page is too large to share.',

  'placeholder-frame': 'Content from another site is not shared',
  'placeholder-video': 'Video is not shared',
  'placeholder-drawing': 'This drawing is not shared',
  'placeholder-masked': 'Hidden for privacy',

  failed: 'This page did not load',
  'failure-no_gateway':
    "This server has no co-browse gateway domain, so an agent's browser can open only listed sites, on the customer's device.",
  'failure-no_bridge':
    'This listed site lacks the co-browse script here, or does not allow our frame.',
  'failure-not_found': 'No site has this name. Check the spelling.',
  'failure-unreachable': 'The site could not be reached.',
  'failure-certificate': "The site's security certificate is not trusted.",
  'failure-private_address':
    'The address is on a private network that this server may not reach.',
  'failure-insecure_redirect':
    'The site redirects to an address that is not secure.',
  'failure-redirect_loop': 'The site keeps redirecting.',
  'failure-timeout': 'The site took too long to answer.',
  'failure-too_large': 'The page is too large.',
  'failure-not_a_page':
    'This is a file, not a web page. Use Share for documents.',
  'failure-site_error': 'The site answered with an error.',
  'failure-get_only': 'Forms that send data do not work while co-browsing.',
  'failure-rate_limited': 'The page has made too many requests. Wait a minute.',
  'failure-crashed': 'The page stopped working.',
} as const;
