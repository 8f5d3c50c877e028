/** Names a kind of event. Events are plain JSON, so that they can cross processes. */
export interface Topic<Event> {
  readonly name: string;
  /** Only carries the type. */
  readonly event?: Event;
}

export function topic<Event>(name: string): Topic<Event> {
  return { name };
}

/** Tells the parts that hold state in memory, such as sockets, what has been committed. */
export interface Bus {
  /** Settles once this process's listeners have finished. */
  publish<Event>(topic: Topic<Event>, event: Event): Promise<void>;
  subscribe<Event>(topic: Topic<Event>, listener: (event: Event) => unknown): void;
}

export function localBus(): Bus {
  const listeners = new Map<string, ((event: never) => unknown)[]>();
  return {
    async publish({ name }, event) {
      await Promise.all(listeners.get(name)?.map(async (hear) => hear(event as never)) ?? []);
    },
    subscribe({ name }, listener) {
      listeners.set(name, [...(listeners.get(name) ?? []), listener]);
    },
  };
}
