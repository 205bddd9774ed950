/** Runs tasks one at a time. A failure is reported, and does not stop the next. */
export class TaskQueue {
  private last: Promise<void> = Promise.resolve();
  private stopped = false;

  constructor(private readonly onError: (errorName: string) => void) {}

  add(task: () => Promise<void> | void): void {
    this.last = this.last
      .then(() => (this.stopped ? undefined : task()))
      .catch((error: Error) => {
        if (!this.stopped) {
          // The message may quote an address.
          this.onError(error.name);
        }
      });
  }

  stop(): void {
    this.stopped = true;
  }
}
