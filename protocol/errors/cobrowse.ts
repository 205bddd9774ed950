export const cobrowseErrors = {
  cobrowse_own_site: 400,
  cobrowse_agents_only: 403,
  cobrowse_not_started: 409,
  cobrowse_not_host: 403,
  cobrowse_not_leader: 409,
  cobrowse_too_many_sites: 409,
} as const;
