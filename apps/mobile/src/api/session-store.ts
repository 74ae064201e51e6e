import type { SignedIn } from "@ips/shared/contracts/accounts";

/** Where the session outlives the process. Browser tabs share one. */
export interface SessionStorage {
  read(): Promise<string | null>;
  write(value: string | null): Promise<void>;
  /** Runs `work` while no other tab does. */
  exclusively<T>(work: () => Promise<T>): Promise<T>;
  /** Tells of changes made by another tab. */
  watch?(listener: () => void): void;
}

export class SessionStore {
  current: SignedIn | null = null;
  /** Rises when the signed-in person changes, so that work begun for the last one can be dropped. */
  generation = 0;
  private readonly listeners = new Set<() => void>();

  constructor(readonly storage: SessionStorage) {
    storage.watch?.(() => void this.load());
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Takes up what is stored: at start, and after another tab has changed it. */
  async load(): Promise<void> {
    const generation = this.generation;
    const stored = await this.storage.read();
    if (generation === this.generation) this.adopt(stored ? JSON.parse(stored) : null);
  }

  async save(session: SignedIn | null): Promise<void> {
    const written = this.storage.write(session && JSON.stringify(session));
    this.adopt(session);
    await written;
  }

  private adopt(session: SignedIn | null): void {
    if (session?.profile.id !== this.current?.profile.id) this.generation += 1;
    this.current = session;
    for (const listener of this.listeners) listener();
  }
}
