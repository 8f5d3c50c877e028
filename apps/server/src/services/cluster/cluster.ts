import {
  localBus,
  processFound,
  processLost,
  revocationLink,
  topic,
  type Bus,
  type Topic,
} from '../bus.ts';
import type { Log } from '../log.ts';
import { CommitFeed } from './commit-feed.ts';
import { Relay } from './relay.ts';
import { RollCall } from './roll-call.ts';

const SUBJECT = 'event';

interface Envelope {
  name: string;
  event: unknown;
}

/** This process's links to the others that serve the same database. */
export interface Cluster {
  bus: Bus;
  relay: Relay;
  /** Call once everything has subscribed. */
  join(): Promise<void>;
  leave(): Promise<void>;
}

/** Without NATS there is one process, and no cluster. */
export async function openCluster(
  { NATS_URL: natsUrl, DATABASE_URL: databaseUrl }: { NATS_URL?: string; DATABASE_URL?: string },
  log: Log,
): Promise<Cluster | undefined> {
  if (!natsUrl || !databaseUrl) return undefined;
  const here = localBus();
  const relay = await Relay.connect(natsUrl, log);
  let rollCall: RollCall | undefined;

  function tellHere<Event>(kind: Topic<Event>, event: Event): void {
    here.publish(kind, event).catch((err: unknown) => {
      log.error({ err, topic: kind.name }, 'an event was not handled');
    });
  }
  const hear = ({ name, event }: Envelope): void => tellHere(topic(name), event);

  const commits = new CommitFeed<Envelope>(databaseUrl, relay.processId, {
    hear,
    link(up, err) {
      if (up) log.info('revocations are heard again');
      else log.error({ err }, 'revocations cannot be heard: no pins are shown');
      tellHere(revocationLink, { up });
    },
  });

  const bus: Bus = {
    subscribe: here.subscribe,
    async publish(kind, event) {
      if (!kind.local) relay.publish(SUBJECT, { name: kind.name, event });
      await here.publish(kind, event);
    },
    revoke(tx, kind, event) {
      tx.beforeCommit(() => commits.send(tx, { name: kind.name, event }));
      here.revoke(tx, kind, event);
    },
  };

  return {
    bus,
    relay,
    async join() {
      await commits.start();
      relay.subscribe(SUBJECT, hear);
      rollCall = new RollCall(relay, {
        found(id, missed) {
          log.info({ process: id }, 'another process is heard');
          tellHere(processFound, { id, missed });
        },
        lost(id) {
          log.warn({ process: id }, 'another process is no longer heard');
          tellHere(processLost, { id });
        },
      });
    },
    async leave() {
      rollCall?.stop();
      await Promise.all([commits.stop(), relay.close()]);
    },
  };
}
