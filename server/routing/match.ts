export type Waiting = {
  skillId: string;
  /** Agents who declined the request, or sent it back to the queue. */
  passedBy: string[];
  /** Soon after a decline, those who passed are not rung at all. */
  held: boolean;
};

/**
 * Pairs requests, given in queue order, with agents, given best first for each skill.
 * Someone who passed on a request gets it only when nobody else is left.
 */
export function match<Request extends Waiting>(
  requests: Request[],
  rankedAgents: Map<string, string[]>,
): { request: Request; agentId: string }[] {
  const taken = new Set<string>();
  return requests.flatMap(request => {
    const ranked = rankedAgents.get(request.skillId) ?? [];
    const agentId =
      ranked.find(id => !taken.has(id) && !request.passedBy.includes(id)) ??
      (request.held ? undefined : ranked.find(id => !taken.has(id)));
    if (agentId === undefined) {
      return [];
    }
    taken.add(agentId);
    return [{ request, agentId }];
  });
}
