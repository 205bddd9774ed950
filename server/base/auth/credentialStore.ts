import { type Adapter, type AdapterPayload, errors } from 'oidc-provider';
import { fingerprint } from '../secrets';
import type { Services } from '../services';
import type { Accounts } from './accounts';
import { revokeSignIn } from './revoke';

type Store = Pick<Services, 'db' | 'clock'> & { accounts: Accounts };

/** oidc-provider's storage for one kind of credential. Only fingerprints of tokens are kept. */
export class CredentialStore implements Adapter {
  private readonly store: Store;
  private readonly kind: string;

  constructor(store: Store, kind: string) {
    this.store = store;
    this.kind = kind;
  }

  async upsert(
    id: string,
    { jti: _token, ...payload }: AdapterPayload,
    expiresInSeconds: number,
  ): Promise<void> {
    // Tablets are shared, so the browser remembers nobody and each sign-in asks afresh.
    if (this.kind === 'Session') {
      return;
    }
    const { db, clock } = this.store;
    const fields = {
      payload: JSON.stringify(payload),
      signInId: this.kind === 'Grant' ? id : payload.grantId ?? null,
      accountId: payload.accountId ?? null,
      rotation: payload.rotations ?? 0,
      expiresAt: clock.now() + expiresInSeconds * 1000,
    };
    await db
      .insertInto('credentials')
      .values({ idHash: fingerprint(id), kind: this.kind, ...fields })
      .onConflict(row => row.columns(['idHash', 'kind']).doUpdateSet(fields))
      .execute();
  }

  async find(id: string): Promise<AdapterPayload | undefined> {
    const { db, clock } = this.store;
    const row = await db
      .selectFrom('credentials')
      .select(['payload', 'consumed'])
      .where(eb => eb.and(this.keyOf(id)))
      .where('expiresAt', '>', clock.now())
      .executeTakeFirst();
    return (
      row && { ...JSON.parse(row.payload), jti: id, consumed: row.consumed }
    );
  }

  consume(id: string): Promise<void> {
    return this.kind === 'RefreshToken'
      ? this.retirePredecessors(id)
      : this.useOnce(id);
  }

  async destroy(id: string): Promise<void> {
    await this.store.db
      .deleteFrom('credentials')
      .where(eb => eb.and(this.keyOf(id)))
      .execute();
  }

  async revokeByGrantId(grantId: string): Promise<void> {
    await revokeSignIn(this.store.db, grantId);
    await this.store.accounts.signInRevoked(grantId);
  }

  async findByUid(): Promise<undefined> {}

  async findByUserCode(): Promise<undefined> {}

  private keyOf(id: string): { idHash: string; kind: string } {
    return { idHash: fingerprint(id), kind: this.kind };
  }

  private async useOnce(id: string): Promise<void> {
    const { numUpdatedRows } = await this.store.db
      .updateTable('credentials')
      .set({ consumed: 1 })
      .where(eb => eb.and({ ...this.keyOf(id), consumed: 0 }))
      .executeTakeFirst();
    if (!numUpdatedRows) {
      throw new errors.InvalidGrant('already used');
    }
  }

  /**
   * A refresh token stays good until its successor is used, which proves that the reply arrived.
   * From then on it, or any other successor, is a replay and ends the sign-in.
   */
  private async retirePredecessors(id: string): Promise<void> {
    const { db } = this.store;
    const used = await db
      .selectFrom('credentials')
      .select(['idHash', 'signInId', 'rotation'])
      .where(eb => eb.and(this.keyOf(id)))
      .executeTakeFirstOrThrow(() => new errors.InvalidGrant('revoked'));
    await db
      .updateTable('credentials')
      .set({ consumed: 1 })
      .where('signInId', '=', used.signInId)
      .where('kind', '=', this.kind)
      .where('consumed', '=', 0)
      .where('rotation', '<=', used.rotation)
      .where('idHash', '!=', used.idHash)
      .execute();
  }
}
