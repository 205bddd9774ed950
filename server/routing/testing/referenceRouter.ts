type Request = {
  id: string;
  skill: string;
  priority: number;
  expiresAt: number;
  decliners: string[];
  heldUntil: number;
};
type Agent = {
  id: string;
  skills: Record<string, number>;
  status: string;
  since: number;
  missed: number;
  inCall: boolean;
  offer: { request: Request; expiresAt: number } | null;
};

/** The routing rules in their plainest form, sharing no code or constant with the server. */
export class ReferenceRouter {
  agents: Agent[] = [];
  queue: Request[] = [];
  now: number;

  constructor(now: number) {
    this.now = now;
  }

  hire(id: string, skills: Agent['skills']) {
    this.agents.push({
      id,
      skills,
      status: 'available',
      since: this.now,
      missed: 0,
      inCall: false,
      offer: null,
    });
  }

  call(id: string, skill: string, priority: number) {
    this.queue.push({
      id,
      skill,
      priority,
      expiresAt: this.now + 900_000,
      decliners: [],
      heldUntil: 0,
    });
  }

  setStatus(agent: Agent, status: string) {
    Object.assign(agent, { status, since: this.now, offer: null });
  }

  choose(agent: Agent, status: string) {
    if (status !== agent.status) {
      this.setStatus(agent, status);
      agent.missed = status === 'available' ? 0 : agent.missed;
    }
  }

  remove(request: Request) {
    this.queue = this.queue.filter(other => other !== request);
    this.agents
      .filter(agent => agent.offer?.request === request)
      .forEach(agent => (agent.offer = null));
  }

  accept(agent: Agent) {
    this.remove(agent.offer!.request);
    this.setStatus(agent, 'busy');
    Object.assign(agent, { missed: 0, inCall: true });
  }

  miss(agent: Agent) {
    agent.offer = null;
    agent.missed += 1;
    if (agent.missed === 2) {
      this.setStatus(agent, 'away');
    }
  }

  decline(agent: Agent) {
    agent.offer!.request.decliners.push(agent.id);
    agent.offer!.request.heldUntil = this.now + 5000;
    this.miss(agent);
  }

  end(agent: Agent) {
    agent.inCall = false;
    this.setStatus(agent, 'wrapup');
  }

  wait(ms: number) {
    this.now += ms;
    for (const agent of this.agents) {
      const { offer } = agent;
      if (
        offer &&
        offer.expiresAt <= this.now &&
        offer.expiresAt < offer.request.expiresAt
      ) {
        this.miss(agent);
      }
      if (agent.status === 'wrapup' && agent.since + 120_000 <= this.now) {
        this.setStatus(agent, 'available');
      }
    }
    this.queue
      .filter(request => request.expiresAt <= this.now)
      .forEach(request => this.remove(request));
  }

  route() {
    for (const request of [...this.queue].sort(
      (a, b) => b.priority - a.priority,
    )) {
      const { skill, decliners, heldUntil } = request;
      const free = this.agents
        .filter(
          agent =>
            agent.status === 'available' && !agent.offer && agent.skills[skill],
        )
        .sort(
          (a, b) =>
            b.skills[skill] - a.skills[skill] ||
            a.since - b.since ||
            (a.id < b.id ? -1 : 1),
        );
      const chosen =
        free.find(agent => !decliners.includes(agent.id)) ??
        (heldUntil <= this.now ? free[0] : null);
      if (
        chosen &&
        !this.agents.some(agent => agent.offer?.request === request)
      ) {
        chosen.offer = { request, expiresAt: this.now + 20_000 };
      }
    }
  }
}
