import type { UnsentStop } from '../../client/cobrowse/cobrowsing';
import { passKey, type StorageScope } from '../../protocol/button';
import { periods } from '../../protocol/limits';
import type { VisitorPass } from '../../protocol/queue';
import { site } from '../embedded/site';
import { type PassStorage, storageOf } from '../embedded/siteStorage';

/** A pass, with the choices that must outlive a reload: nobody comes back unmuted. */
export type KeptPass = VisitorPass & { muted?: boolean; cameraOn?: boolean };
/** `stoppedIn` is the call in which Stop was pressed on co-browse, until the server has heard. */
type Entry = KeptPass & { keptAt: number; stoppedIn?: string };

const SCOPES: StorageScope[] = ['sessionStorage', 'localStorage'];

/** A hidden tab's timers run once a minute at worst. */
export const KEEP_EVERY_MS = 60_000;

/**
 * Keeps a pass for this tab, which resumes by itself, and for the browser's other
 * tabs, which offer to. The offer lapses with the place in the queue, so the next
 * person at a shared computer finds nothing.
 */
export class PassStore {
  private readonly key: string;

  constructor(name: string) {
    this.key = passKey(name);
  }

  ofThisTab(): KeptPass | null {
    return this.read('sessionStorage');
  }

  ofAnyTab(): KeptPass | null {
    const entry = this.read('localStorage');
    const lapse = periods.queuePlaceGrace + KEEP_EVERY_MS;
    if (entry && Date.now() - entry.keptAt > lapse) {
      this.forget(entry, ['localStorage']);
      return null;
    }
    return entry;
  }

  keep(pass: KeptPass): void {
    const stoppedIn = this.entryOf(pass)?.stoppedIn;
    this.write({ ...pass, stoppedIn, keptAt: Date.now() });
  }

  /** Kept with the pass, so that whatever can return to the call knows of it. */
  unsentStop(pass: VisitorPass, sessionId: string): UnsentStop {
    let isPending = this.entryOf(pass)?.stoppedIn === sessionId;
    const keep = (): void => {
      const entry = this.entryOf(pass);
      if (entry) {
        this.write({ ...entry, stoppedIn: isPending ? sessionId : undefined });
      }
    };
    return {
      get isPending() {
        return isPending;
      },
      set isPending(value) {
        isPending = value;
        keep();
      },
    };
  }

  /** Leaves another tab's pass alone. */
  forget(pass: VisitorPass, scopes = SCOPES): void {
    for (const scope of scopes) {
      if (this.read(scope)?.id === pass.id) {
        this.use(scope, storage => storage.removeItem(this.key));
      }
    }
  }

  /** Another tab may have had the call since this one did. */
  private entryOf({ id }: VisitorPass): Entry | null | undefined {
    return [this.read('localStorage'), this.read('sessionStorage')].find(
      entry => entry?.id === id,
    );
  }

  private write(entry: Entry): void {
    for (const scope of SCOPES) {
      this.use(scope, storage =>
        storage.setItem(this.key, JSON.stringify(entry)),
      );
    }
  }

  private read(scope: StorageScope): Entry | null {
    return this.use(scope, storage =>
      JSON.parse(storage.getItem(this.key) ?? 'null'),
    );
  }

  /** With site data blocked, storage throws; the call still works, but for a reload. */
  private use<Result>(
    scope: StorageScope,
    act: (storage: PassStorage) => Result,
  ): Result | null {
    try {
      return act(site ? storageOf(site, scope) : window[scope]);
    } catch {
      return null;
    }
  }
}
