import { driversChanged } from '../../src/features/events.ts';

export async function block(server, blocker, blocked) {
  await server.db
    .insertInto('blocks')
    .values({ blocker_id: blocker.id, blocked_id: blocked.id, created_at: server.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await server.context.bus.publish(driversChanged, { userIds: [blocker.id, blocked.id] });
}
