import { type ChildProcess, execFileSync, spawn } from 'node:child_process';

/** A network namespace with only loopback. It needs no root, and ends with this process. */
export class Namespace {
  private children: ChildProcess[] = [];

  private constructor(private holder: ChildProcess) {}

  /** Namespaces with one `parent` may be wired to it and to each other. */
  static async create(parent?: Namespace) {
    const keepOpen = [
      'sh',
      '-c',
      'ip link set lo up && echo ready && exec cat',
    ];
    const [command, ...args] = parent
      ? [...parent.enter, 'unshare', '--net', ...keepOpen]
      : ['unshare', '--map-root-user', '--net', ...keepOpen];
    const holder = spawn(command, args, { stdio: ['pipe', 'pipe', 'inherit'] });
    await started(holder);
    return new Namespace(holder);
  }

  get pid() {
    return this.holder.pid!;
  }

  /** The words that run a command inside. */
  get enter() {
    return [
      'nsenter',
      `--target=${this.pid}`,
      '--user',
      '--net',
      '--preserve-credentials',
    ];
  }

  run(script: string) {
    const [command, ...args] = this.enter;
    execFileSync(command, [...args, 'sh', '-ec', script]);
  }

  spawn(...words: string[]) {
    const [command, ...args] = this.enter;
    const child = spawn(command, [...args, ...words], {
      stdio: ['pipe', 'pipe', 'ignore'],
    });
    child.stdout.resume();
    this.children.push(child);
    return child;
  }

  close() {
    [...this.children, this.holder].forEach(child => child.kill('SIGKILL'));
  }
}

/** Waits for a process's first output. */
export function started(child: ChildProcess) {
  return new Promise((resolve, reject) => {
    child.stdout!.once('data', resolve);
    child.on('error', reject);
    child.on('exit', () =>
      reject(new Error(`Could not run: ${child.spawnargs.join(' ')}`)),
    );
  });
}
