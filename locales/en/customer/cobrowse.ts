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
    'Enter an https address, and everyone in the call sees the same place on it.',
  notShared: 'Signing in, typed text and opened menus are not shared.',
  notSharedBriefly: 'Typing is not shared',
  stopped: 'Co-browsing has stopped',
  youLead: 'You are leading',
  leads: '{{name}} is leading',
  someone: 'Someone',

  'viewer-following': '{{name}} is following',
  'viewer-loading': '{{name}} is loading the page',
  'viewer-elsewhere': '{{name}} is on a different address',
  'viewer-away': '{{name}} is not looking',
  'viewer-disconnected': '{{name}} is reconnecting',
  'viewer-failed': 'The page failed for {{name}}',
  viewerFailure: 'The page failed for {{name}}. {{reason}}',

  password: 'Signing in is not shared. Nobody else sees what is typed here.',
  privateOwn: 'This page is private. The others cannot see it.',
  privateOther: '{{name}} is on a private page',
  privateHint: 'You will follow again when they leave it.',
  requested: '{{name}} wants to open {{site}}',
  awaiting: 'Waiting for an agent to allow {{site}}',
  declined: '{{site}} was not allowed.',

  'obstacle-form_post':
    'This form cannot be sent while co-browsing. Use it in your own browser.',
  'obstacle-form_password':
    'This form was not sent, because it would show your password to the others.',
  'obstacle-private_link': 'Other sites cannot be opened from a private page.',

  failed: 'This page did not load',
  'failure-no_gateway':
    'This server has no co-browse gateway domain, so browsers can show only the sites that the organisation lists.',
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
