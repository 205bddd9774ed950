import type Provider from 'oidc-provider';
import type { Interaction } from 'oidc-provider';
import { CLIENT_ID } from './provider';

/** Records who signed in, and gives the address that takes the browser on. Our own app needs no consent. */
export async function finishInteraction(
  provider: Provider,
  interaction: Interaction,
  accountId: string,
): Promise<string> {
  const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
  grant.addOIDCScope(String(interaction.params.scope));
  interaction.result = {
    login: { accountId, remember: false },
    consent: { grantId: await grant.save() },
  };
  await interaction.persist();
  return interaction.returnTo;
}
