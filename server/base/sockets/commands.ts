import type * as z from 'zod/mini';
import { Refusal } from '../../../protocol/errors';
import type {
  CommandName,
  Input,
  Output,
  Reply,
} from '../../../protocol/events';
import { assertShallow } from '../http/nesting';
import { RATE_WINDOW_SECONDS } from '../http/rates';
import { parseInput, refusalFor } from '../http/refusals';
import { errorBody } from '../i18n';
import type { Services } from '../services';
import type { DeskSocket } from './hub';

type Run = (input: unknown, socket: DeskSocket) => unknown;

/** These are passed on or answered from memory. Any other may use the database, and counts for more. */
const LIGHT_COMMANDS: string[] = [
  'heartbeat',
  'signal',
  'cobrowse.move',
  'cobrowse.chunk',
  'cobrowse.assets',
  'cobrowse.input',
] satisfies CommandName[];
const HEAVY_COST = 5;

/** The socket's counterpart of the route table: each command has a schema and a handler. */
export class CommandTable {
  /** Told how long each known command took. */
  onTimed?: (name: CommandName, ms: number) => void;

  private readonly handlers = new Map<string, Run>();
  private readonly services: Services;

  constructor(services: Services) {
    this.services = services;
  }

  get names(): string[] {
    return [...this.handlers.keys()];
  }

  on<Name extends CommandName>(
    name: Name,
    schema: z.ZodMiniType<Input<Name>>,
    handle: (
      input: Input<Name>,
      socket: DeskSocket,
    ) => Output<Name> | Promise<Output<Name>>,
  ): void {
    this.handlers.set(name, async (input, socket) => {
      const startedAt = performance.now();
      try {
        return await handle(parseInput(schema, input), socket);
      } finally {
        this.onTimed?.(name, performance.now() - startedAt);
      }
    });
  }

  serve(socket: DeskSocket): void {
    socket.onAny(async (name: string, ...args: unknown[]) => {
      const last = args.at(-1);
      const reply = await this.run(name, args[0], socket);
      if (typeof last === 'function') {
        last(reply);
      }
    });
  }

  private countAgainstRate(name: string, { data }: DeskSocket): void {
    const { rates, config } = this.services;
    const cost = LIGHT_COMMANDS.includes(name) ? 1 : HEAVY_COST;
    const used = rates.add(`commands ${data.principal.id}`, cost);
    if (used > config.commandsPerSecond * RATE_WINDOW_SECONDS) {
      throw new Refusal('rate_limited');
    }
  }

  private async run(
    name: string,
    input: unknown,
    socket: DeskSocket,
  ): Promise<Reply<unknown>> {
    try {
      this.countAgainstRate(name, socket);
      assertShallow(input);
      const handle = this.handlers.get(name);
      if (!handle) {
        throw new Refusal('invalid_input', 'There is no such command.');
      }
      return { ok: true, data: await handle(input, socket) };
    } catch (error) {
      return { ok: false, ...errorBody(refusalFor(error, this.services.log)) };
    }
  }
}
