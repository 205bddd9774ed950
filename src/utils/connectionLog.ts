import dayjs from 'dayjs';
import { storage } from './storage';

export type LogSource = 'http' | 'socket' | 'call' | 'video' | 'device';
export type LogEntry = { at: number; source: LogSource; text: string };

export const LOG_LENGTH = 500;
const LINE_LENGTH = 300;
const SAVE_DELAY_MS = 1000;

let entries: readonly LogEntry[] = [];
let saveTimer: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function replace(next: readonly LogEntry[]): void {
  entries = next.slice(-LOG_LENGTH);
  listeners.forEach(listener => listener());
  saveTimer ??= setTimeout(() => {
    saveTimer = undefined;
    // A log that cannot be stored still serves until the app closes.
    storage.write('log', entries).catch(() => {});
  }, SAVE_DELAY_MS);
}

/** What happened to the connection, newest last. Callers pass no names, tokens, notes or chat. */
export const connectionLog = {
  add(source: LogSource, text: string): void {
    replace([
      ...entries,
      { at: Date.now(), source, text: text.slice(0, LINE_LENGTH) },
    ]);
  },

  /** Brings back the last run's lines, which explain a call that ended in a crash. */
  async restore(): Promise<void> {
    const stored = (await storage.read<LogEntry[]>('log')) ?? [];
    const firstAt = entries[0]?.at ?? Infinity;
    replace([...stored.filter(({ at }) => at < firstAt), ...entries]);
  },

  clear: (): void => replace([]),
  entries: (): readonly LogEntry[] => entries,

  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** The log as it is copied, with the device's offset from UTC for matching it to the server's. */
export function logText(lines: readonly LogEntry[]): string {
  return lines
    .map(
      ({ at, source, text }) =>
        `${dayjs(at).format('YYYY-MM-DD HH:mm:ss.SSSZ')} ${source} ${text}`,
    )
    .join('\n');
}
