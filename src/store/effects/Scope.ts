import type { Connection } from '../../../client/connection';
import type { AppDispatch, AppState, AppStore } from '..';

type Stop = () => unknown;

/** Owns all that runs for a signed-in agent outside React, and stops it together. */
export class Scope {
  readonly dispatch: AppDispatch;
  private readonly stops: Stop[] = [];

  constructor(
    private readonly store: AppStore,
    readonly connection: Connection,
  ) {
    this.dispatch = store.dispatch;
  }

  get state(): AppState {
    return this.store.getState();
  }

  onClose(stop: Stop): void {
    this.stops.push(stop);
  }

  /**
   * Runs the effect now and whenever the selected value changes, during the dispatch and so
   * before React renders. What it returns is called before its next run, and at the close.
   */
  watch<Value>(
    select: (state: AppState) => Value,
    effect: (value: Value) => Stop | void,
  ): void {
    let value = select(this.state);
    let undo = effect(value);
    const unsubscribe = this.store.subscribe(() => {
      const next = select(this.state);
      if (next !== value) {
        value = next;
        undo?.();
        undo = effect(next);
      }
    });
    this.onClose(() => {
      unsubscribe();
      undo?.();
    });
  }

  /** Runs the task each time the condition becomes true. */
  when(condition: (state: AppState) => boolean, task: () => unknown): void {
    this.watch(condition, holds => {
      if (holds) {
        task();
      }
    });
  }

  close(): void {
    this.stops
      .splice(0)
      .reverse()
      .forEach(stop => stop());
  }
}

/** A timer, as the function that cancels it. */
export function after(ms: number, task: () => void): Stop {
  const timer = setTimeout(task, ms);
  return () => clearTimeout(timer);
}
