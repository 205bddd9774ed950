import { unreadStatements } from './prepared';

type Result = { rows: unknown[] };
export type Send = (text: string, values: unknown[]) => Promise<Result>;

export const BEGINS = /^(begin|start transaction)\b/;
const ENDS = /^(commit|rollback)$/;

/**
 * Inside a transaction, a write whose result nobody reads is sent without waiting for its answer.
 * PostgreSQL still runs everything in order, and the next query that waits reports its failure.
 */
export function pipelined(send: Send): Send {
  let inTransaction = false;
  let failure: Error | null = null;

  return async (text, values) => {
    const answer = send(text, values);
    if (inTransaction && unreadStatements.has(text)) {
      answer.catch((error: Error) => (failure ??= error));
      return { rows: [] };
    }
    inTransaction = BEGINS.test(text) || (inTransaction && !ENDS.test(text));
    await Promise.allSettled([answer]);
    const earlier = failure;
    failure = null;
    if (earlier && !text.startsWith('rollback')) {
      throw earlier;
    }
    return answer;
  };
}
