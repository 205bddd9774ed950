export const linkErrors = {
  reference_blank: 400,
  reference_too_long: 400,
  details_invalid: 400,
  details_too_long: 400,
  time_invalid: 400,
  link_ends_too_soon: 400,
  link_lasts_too_long: 400,
  unknown_agent: 400,
  link_in_use: 409,
} as const;
