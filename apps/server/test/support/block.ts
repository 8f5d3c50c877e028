import { blockDriver } from '@car-meet-map/contract/blocks';

export function block(blocker, blocked) {
  return blocker.call(blockDriver, { params: { userId: blocked.id } });
}
