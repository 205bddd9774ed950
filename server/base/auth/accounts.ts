/** Someone as the organisation's own provider knows them. */
export type Identity = { issuer: string; subject: string };

/** What sign-in needs from whoever keeps the accounts. Each lookup gives an account's id. */
export type Accounts = {
  withEmail(email: string): Promise<string | undefined>;
  withIdentity(identity: Identity): Promise<string | undefined>;
  /** False if the account is already someone else's at that issuer. */
  link(accountId: string, identity: Identity): Promise<boolean>;
  /** The provider has ended a sign-in, because one of its tokens was replayed. */
  signInRevoked(signInId: string): Promise<void>;
};
