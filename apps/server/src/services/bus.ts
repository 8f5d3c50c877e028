import type { Tx } from '../db/transaction.ts';

/** Names a kind of event. Events are plain JSON, so that they can cross processes. */
export interface Topic<Event> {
  readonly name: string;
  /** Heard only by the process that published it. */
  readonly local: boolean;
  /** Only carries the type. */
  readonly event?: Event;
}

export function topic<Event>(name: string, { local = false } = {}): Topic<Event> {
  return { name, local };
}

/** Tells the parts that hold state in memory, such as sockets, what has been committed. */
export interface Bus {
  /** Settles once this process's listeners have finished. Another process may miss the event. */
  publish<Event>(topic: Topic<Event>, event: Event): Promise<void>;
  /**
   * For a change of who may see what. It is published with the commit, and every process either
   * hears it or knows from `revocationLink` that it may not have.
   */
  revoke<Event>(tx: Tx, topic: Topic<Event>, event: Event): void;
  subscribe<Event>(topic: Topic<Event>, listener: (event: Event) => unknown): void;
}

/** While it is down, no permission held in memory can be trusted. Once it is up, load them again. */
export const revocationLink = topic<{ up: boolean }>('link.revocations', { local: true });

/** Another process can be heard. `missed` says that it may have published before that. */
export const processFound = topic<{ id: string; missed: boolean }>('link.found', { local: true });

export const processLost = topic<{ id: string }>('link.lost', { local: true });

export function localBus(): Bus {
  const listeners = new Map<string, ((event: never) => unknown)[]>();
  const bus: Bus = {
    async publish({ name }, event) {
      await Promise.all(listeners.get(name)?.map(async (hear) => hear(event as never)) ?? []);
    },
    revoke: (tx, kind, event) => tx.afterCommit(() => bus.publish(kind, event)),
    subscribe({ name }, listener) {
      listeners.set(name, [...(listeners.get(name) ?? []), listener]);
    },
  };
  return bus;
}
