export const cobrowseErrors = {
  cobrowse_own_site: [400, 'Video Desk cannot open its own pages here.'],
  cobrowse_agents_only: [403, 'Only an agent can do that.'],
  cobrowse_not_started: [409, 'Co-browsing has stopped.'],
  cobrowse_not_leader: [409, 'Someone else is leading now.'],
  cobrowse_too_many_sites: [409, 'Too many sites. Stop, then start again.'],
} as const;
