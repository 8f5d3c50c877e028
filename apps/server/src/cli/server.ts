import type { AddressInfo } from 'node:net';
import { packSnapshot, SNAPSHOT_ORDER } from '../backup/hand-over.ts';
import { openDatabase } from '../db/database.ts';
import { refuseMixingDemoData } from '../db/purpose.ts';
import { isUsedByServer } from '../db/servers.ts';
import { rememberCallers } from '../features/accounts/known-callers.ts';
import { findCaller } from '../features/accounts/sessions.ts';
import type { Context } from '../features/context.ts';
import { ORDERS, type OrderName } from '../features/moderation/orders.ts';
import { closeServer, listen } from '../http/listener.ts';
import { serveMetrics } from '../http/metrics.ts';
import { createHttpApp } from '../http/server.ts';
import { OperatorError } from '../operator-error.ts';
import { openCluster } from '../services/cluster/cluster.ts';
import { acceptOrders, type CarryOut } from '../services/control.ts';
import { startErrorReports } from '../services/error-reports.ts';
import { lockFolder } from '../services/folder-lock.ts';
import { createLog } from '../services/log.ts';
import { shipped } from '../shipped.ts';
import { SocketGateway } from '../socket/gateway.ts';
import { createContext, type Services } from './context.ts';
import { createFeatures, sweepJob } from './features.ts';
import { locationOf, publicUrlOf, type Settings } from './settings.ts';

const WEB_ROOT = shipped('apps/mobile/dist/web');

export interface ServerOptions extends Services {
  demo?: boolean;
}

export interface RunningServer {
  /** Where this process listens, which may differ from the public address. */
  localUrl: string;
  context: Context;
  /** Runs the scheduled job now. */
  sweep(): Promise<void>;
  stop(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  options: ServerOptions = {},
): Promise<RunningServer> {
  // Undone in reverse: stop taking work, let features save, then close the queue and the database.
  await using started = new AsyncDisposableStack();

  let { log = createLog(settings.LOG_LEVEL) } = options;
  if (settings.SENTRY_DSN) {
    const reports = await startErrorReports(settings.SENTRY_DSN, log);
    started.defer(async () => void (await reports.stop()));
    log = reports.log;
  }

  const server = await listen(settings.HOST, settings.PORT);
  started.defer(() => closeServer(server));
  const { port } = server.address() as AddressInfo;

  // Without NATS, one process would go on showing a pin that its driver had hidden on another.
  const { DATA_DIR, DATABASE_URL, NATS_URL } = settings;
  if (DATABASE_URL) started.use(lockFolder(DATA_DIR, 'server', { shared: Boolean(NATS_URL) }));

  const database = await openDatabase(locationOf(settings));
  started.defer(() => database.close());
  await refuseMixingDemoData(database.db, options.demo ?? false);
  if (DATABASE_URL && !NATS_URL && (await isUsedByServer(database.db))) {
    throw new OperatorError(
      'Another server is using this database. Stop it first, or give both a NATS_URL.',
    );
  }

  const context = createContext(
    settings,
    { ...options, log },
    database,
    publicUrlOf(settings, port),
  );
  const cluster = await openCluster(settings, context.log);
  if (cluster) {
    started.defer(() => cluster.leave());
    context.bus = cluster.bus;
    context.relay = cluster.relay;
  }
  const features = await createFeatures(context, settings, options.demo ?? false);
  for (const feature of features) started.defer(() => feature.stop?.());

  const sweep = sweepJob(features);
  started.defer(() => context.jobs.stop());
  await context.jobs.start([sweep, ...features.flatMap(({ jobs = [] }) => jobs)]);

  const { METRICS_HOST: host, METRICS_PORT } = settings;
  const metrics = METRICS_PORT ? await serveMetrics(context, host, METRICS_PORT) : undefined;
  started.use(metrics);

  const app = await createHttpApp(context, {
    server,
    endpoints: features.flatMap(({ endpoints = [] }) => endpoints),
    findCaller: settings.DATABASE_URL
      ? (token) => findCaller(context, token)
      : rememberCallers(context),
    webRoot: WEB_ROOT,
    trustedProxies: settings.TRUSTED_PROXIES,
    mapStyleUrls: [settings.MAP_STYLE_URL, settings.MAP_STYLE_URL_LIGHT],
    sentryDsn: settings.SENTRY_DSN,
    onReply: metrics?.countReply,
  });
  await cluster?.join();
  server.removeAllListeners('request').on('request', (request, response) => {
    app.routing(request, response);
  });
  const messages = features.flatMap((feature) => feature.messages ?? []);
  const gateway = new SocketGateway(context, server, messages);
  metrics?.watchSockets(() => gateway.openSockets);
  started.defer(() => {
    gateway.close();
    return closeServer(server);
  });

  started.use(await acceptOrders(DATA_DIR, log, ordersOf(context)));

  const running = started.move();
  return {
    localUrl: publicUrlOf({ ...settings, PUBLIC_URL: undefined }, port),
    context,
    sweep: () => sweep.run({}),
    stop: () => running.disposeAsync(),
  };
}

function ordersOf(context: Context): CarryOut {
  return (name, typed) => {
    if (name === SNAPSHOT_ORDER) return packSnapshot(context.db);
    return Object.hasOwn(ORDERS, name) ? ORDERS[name as OrderName](context, typed) : undefined;
  };
}
