import { once } from 'node:events';
import { getConfig, type ServerConfig } from '@car-meet-map/contract/config';
import { SOCKET_PATH } from '@car-meet-map/contract/socket';
import { SECOND } from '@car-meet-map/contract/time';
import { WebSocket } from 'ws';
import { reasonOf } from '../operator-error.ts';
import { failed, note, ok, type Finding } from './finding.ts';

const PATIENCE_MS = 8 * SECOND;

/** Visits the server as a phone would: through whatever stands at PUBLIC_URL. */
export async function checkPublicAddress(
  publicUrl: string | undefined,
  trustedProxies: string | undefined,
): Promise<Finding> {
  if (!publicUrl) {
    const mend = 'Set PUBLIC_URL to the https:// address that drivers will use.';
    return note('Links and QR codes name this machine only.', mend);
  }
  const { origin, protocol } = new URL(publicUrl);
  let claimed: string;
  try {
    claimed = await addressClaimedAt(origin);
  } catch (error) {
    const mend = 'Start the server, then check the DNS record, the certificate and the proxy.';
    return failed(`No Car Meet Map server answers at ${origin}: ${reasonOf(error)}.`, mend);
  }
  if (claimed !== origin) {
    const mend = 'Restart it with this PUBLIC_URL.';
    return failed(`The server at ${origin} puts ${claimed} in its links.`, mend);
  }
  try {
    const socket = new WebSocket(origin + SOCKET_PATH, { handshakeTimeout: PATIENCE_MS });
    await once(socket, 'open');
    socket.terminate();
  } catch (error) {
    const mend = `Let the proxy pass WebSocket upgrades to ${SOCKET_PATH}.`;
    return failed(`The live map's socket does not open: ${reasonOf(error)}.`, mend);
  }
  if (protocol !== 'https:') {
    const mend = 'Put an HTTPS proxy in front: browsers share no location without one.';
    return note(`${origin} answers, without HTTPS.`, mend);
  }
  if (!trustedProxies) {
    const mend = "Set TRUSTED_PROXIES to the proxy's address.";
    return note(`${origin} answers, but all drivers share the proxy's rate limits.`, mend);
  }
  return ok(`${origin} answers, and so does its socket.`);
}

async function addressClaimedAt(origin: string): Promise<string> {
  const reply = await fetch(origin + getConfig.path, { signal: AbortSignal.timeout(PATIENCE_MS) });
  const config = (await reply.json().catch(() => null)) as Partial<ServerConfig> | null;
  if (config?.public_url) return config.public_url;
  throw new Error(reply.ok ? 'another site does' : `the answer is ${reply.status}`);
}
