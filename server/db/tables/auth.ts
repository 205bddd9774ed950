export type AuthTables = {
  scriptTokens: { tokenHash: string; agentId: string; expiresAt: number };
};
