import { CallAddress } from '../../protocol/callAddress';
import { Refusal } from '../../protocol/errors';
import type { NewInvitation } from '../../protocol/sessions';
import { parseInput } from '../base/http/refusals';
import type { Change } from '../desk/change';
import { getReadyColleague } from '../offers/ring';
import type { InvitationRow } from '../schema/tables/calls';
import { addCustomer } from '../visits/customers';

export type Invitee = Pick<
  InvitationRow,
  'displayName' | 'kind' | 'agentId' | 'contactId'
> & {
  address: string | null;
};

export function typedAddress({ callAddress }: NewInvitation): string | null {
  return callAddress?.trim() ? parseInput(CallAddress, callAddress) : null;
}

/** A colleague, one of the agent's own contacts, or someone typed in on the spot. */
export async function findInvitee(
  change: Change,
  inviterId: string,
  input: NewInvitation,
): Promise<Invitee> {
  const { agentId, contactId, name = '' } = input;
  const nobody = { agentId: null, contactId: null, address: null };
  if (agentId) {
    const { displayName } = await getReadyColleague(change, inviterId, agentId);
    return { ...nobody, kind: 'agent', displayName, agentId };
  }
  if (!contactId) {
    const address = typedAddress(input);
    return { ...nobody, kind: 'contact', displayName: name, address };
  }
  const contact = await change.tx
    .selectFrom('contacts')
    .select(['name', 'kind', 'callAddress', 'email'])
    .where('id', '=', contactId)
    .where('ownerAgentId', '=', inviterId)
    .executeTakeFirst();
  if (!contact) {
    throw new Refusal('not_found');
  }
  const kind = contact.kind === 'customer' ? 'customer' : 'contact';
  const address = contact[input.sendTo ?? 'callAddress'];
  if (!address) {
    throw new Refusal('contact_has_no_email');
  }
  return {
    ...nobody,
    kind,
    displayName: contact.name,
    contactId,
    address,
  };
}

/** Anyone but a colleague is a new customer, whether or not they answer. */
export async function customerFor(
  change: Change,
  { agentId, displayName }: Invitee,
): Promise<string | null> {
  return agentId ? null : addCustomer(change, displayName);
}
