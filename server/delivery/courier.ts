import type { Config } from '../config';
import type { OrgRow } from '../db/tables/desk';

export type LinkMessage = {
  /** An email address or an E.164 number. */
  address: string;
  link: string;
  inviterName: string;
  displayName: string;
  expiresAt: number | null;
};

export function canDeliver(
  _config: Config,
  _org: OrgRow,
  _address: string,
): boolean {
  return false;
}

export async function deliverLink(
  _config: Config,
  _org: OrgRow,
  _message: LinkMessage,
): Promise<void> {
  throw new Error('No way to deliver is set up.');
}
