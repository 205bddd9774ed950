import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { root } from './bundles';

export type Step = {
  name: string;
  command: string;
  env?: Record<string, string>;
};

const results: { name: string; passed: boolean; seconds: number }[] = [];

/** With `buffered`, the output is held back until the step ends, so that it does not mix with another's. */
async function run(
  { name, command, env }: Step,
  buffered: boolean,
): Promise<void> {
  console.log(`▶ ${name}`);
  const startedAt = performance.now();
  const child = spawn(command, {
    cwd: root,
    shell: true,
    env: { ...process.env, ...env },
    stdio: buffered ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  const output: Buffer[] = [];
  child.stdout?.on('data', chunk => output.push(chunk));
  child.stderr?.on('data', chunk => output.push(chunk));
  const [code] = await once(child, 'close');
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  process.stdout.write(Buffer.concat(output));
  console.log(`${code === 0 ? '✔' : '✘'} ${name} (${seconds} s)`);
  results.push({ name, passed: code === 0, seconds });
}

export function runAlone(step: Step): Promise<void> {
  return run(step, false);
}

/**
 * One step for each core, in the order given. Put the longest first.
 * `yielding` steps run at the lowest priority, on the time that everything else leaves over.
 */
export async function runSideBySide(
  steps: Step[],
  { yielding = false } = {},
): Promise<void> {
  const prefix = yielding ? 'nice -n 19 ' : '';
  const waiting = steps.values();
  await Promise.all(
    Array.from({ length: availableParallelism() }, async () => {
      for (const step of waiting) {
        await run({ ...step, command: prefix + step.command }, true);
      }
    }),
  );
}

/** The command in a network of its own that has only loopback, where this user may make one. */
export function offline(command: string): string {
  const mayIsolate =
    spawnSync('unshare -n ip link set lo up', { shell: true }).status === 0;
  return mayIsolate
    ? `unshare -n sh -c 'ip link set lo up && exec "$@"' sh ${command}`
    : command;
}

/** Lists every step with its duration, and fails the process if one failed. */
export function report(): void {
  console.log();
  for (const { name, passed, seconds } of results) {
    console.log(
      `${passed ? '✔' : '✘'} ${name.padEnd(40)} ${String(seconds).padStart(
        4,
      )} s`,
    );
  }
  process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
}
