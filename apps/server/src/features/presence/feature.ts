import { normalizeBox, type BBox } from '@car-meet-map/contract/geometry';
import {
  conceal,
  goLive,
  goOffline,
  heartbeat,
  position,
  unwatchBox,
  watchBox,
} from '@car-meet-map/contract/presence';
import type { Context } from '../context.ts';
import { onMessage, type Connection, type Feature } from '../feature.ts';
import { areasCovering } from './exchange/areas.ts';
import type { LiveDrivers } from './live-drivers.ts';
import { MapViewer } from './map-viewer.ts';
import { expireStalePresence } from './stored.ts';
import { Ticker } from './ticker.ts';

export function presenceFeature({ db, clock }: Context, live: LiveDrivers): Feature {
  const ticker = new Ticker(clock);
  const viewers = new WeakMap<Connection, MapViewer>();
  const releases = new WeakMap<Connection, (() => void) | undefined>();
  const everLive = new WeakSet<Connection>();

  function watchElsewhere(connection: Connection, box: BBox | undefined): void {
    releases.get(connection)?.();
    releases.set(connection, box && live.watchElsewhere(() => areasCovering(box)));
  }

  function watch(connection: Connection, box: BBox | undefined): void {
    watchElsewhere(connection, box);
    const existing = viewers.get(connection);
    if (existing) return existing.watch(box);

    // Only the first box is answered at once: panning must not cost more than a write per tick.
    const viewer = new MapViewer(live.board, connection);
    viewers.set(connection, viewer);
    viewer.watch(box);
    viewer.update(clock.now().getTime());
    ticker.add(viewer);
    connection.onClose(() => {
      ticker.remove(viewer);
      watchElsewhere(connection, undefined);
    });
  }

  return {
    messages: [
      onMessage(watchBox, (connection, { bbox }) => watch(connection, normalizeBox(bbox))),
      onMessage(unwatchBox, (connection) => watch(connection, undefined)),

      onMessage(goLive, (connection) => {
        live.goLive(connection);
        if (!everLive.has(connection)) connection.onClose(() => live.goOffline(connection));
        everLive.add(connection);
      }),
      onMessage(position, (connection, fix) => live.hear(connection, fix)),
      onMessage(heartbeat, (connection) => live.hear(connection)),
      onMessage(conceal, (connection) => live.conceal(connection)),
      onMessage(goOffline, (connection) => live.goOffline(connection)),
    ],

    sweep: () => expireStalePresence(db, clock),

    stop() {
      ticker.stop();
      return live.stop();
    },
  };
}
