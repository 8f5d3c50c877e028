import { blockDriver } from '@car-meet-map/contract/blocks';

export function block(_server, blocker, blocked) {
  return blocker.call(blockDriver, { params: { userId: blocked.id } });
}
