import { conflict, notFound } from '@car-meet-map/contract/errors';
import {
  addVehicle,
  deleteVehicle,
  listVehicles,
  makeVehiclePrimary,
  MAX_VEHICLES,
  updateVehicle,
  type Vehicle,
} from '@car-meet-map/contract/vehicles';
import { sql } from 'kysely';
import type { Db } from '../../db/schema.ts';
import { lock, type Tx } from '../../db/transaction.ts';
import type { Context } from '../context.ts';
import { announceDriverChange } from '../events.ts';
import { handle, type EndpointHandler, type Sendable } from '../feature.ts';
import { folderOf } from './images.ts';

export const vehiclesFolder = (ownerId: string): string => `${folderOf(ownerId)}/vehicles`;

export function vehicleFolder(ownerId: string, vehicleId: string): string {
  return `${vehiclesFolder(ownerId)}/${vehicleId}`;
}

/** Primary first, then oldest first. */
export function readGarage(db: Db, ownerId: string): Promise<Sendable<Vehicle>[]> {
  return db
    .selectFrom('vehicles')
    .innerJoin('users', 'users.id', 'vehicles.owner_id')
    .selectAll('vehicles')
    .select([
      sql<boolean>`vehicles.id is not distinct from users.primary_vehicle_id`.as('is_primary'),
      sql<Vehicle['photos']>`to_json(array(
        select json_build_object('id', id, 'url', '/media/vehicles/' || id || '.jpg')
        from vehicle_photos where vehicle_id = vehicles.id order by created_at, id
      ))`.as('photos'),
    ])
    .where('owner_id', '=', ownerId)
    .orderBy('is_primary', 'desc')
    .orderBy('vehicles.created_at')
    .orderBy('vehicles.id')
    .execute();
}

/** Finds one of the owner's vehicles, and keeps their garage still until the transaction ends. */
export async function ownVehicle(
  tx: Tx,
  ownerId: string,
  vehicleId: string,
): Promise<Sendable<Vehicle>> {
  const vehicle = (await lockGarage(tx, ownerId)).find(({ id }) => id === vehicleId);
  if (!vehicle) throw notFound('vehicle');
  return vehicle;
}

async function lockGarage(tx: Tx, ownerId: string): Promise<Sendable<Vehicle>[]> {
  await lock(tx, `garage ${ownerId}`);
  return readGarage(tx.db, ownerId);
}

export function garageEndpoints(context: Context): EndpointHandler[] {
  async function setPrimary(tx: Tx, ownerId: string, vehicleId: string | null): Promise<void> {
    await tx.db
      .updateTable('users')
      .set({ primary_vehicle_id: vehicleId })
      .where('id', '=', ownerId)
      .execute();
    announceDriverChange(context, tx, ownerId);
  }

  return [
    handle(listVehicles, async ({ caller }) => ({
      items: await readGarage(context.db, caller.userId),
      next: null,
    })),

    handle(addVehicle, ({ caller: { userId }, body, write }) =>
      write(async (tx) => {
        const garage = await lockGarage(tx, userId);
        if (garage.length >= MAX_VEHICLES) {
          throw conflict(`A garage holds at most ${MAX_VEHICLES} vehicles.`);
        }
        const { id } = await tx.db
          .insertInto('vehicles')
          .values({ ...body, owner_id: userId, created_at: context.clock.now() })
          .returning('id')
          .executeTakeFirstOrThrow();
        if (garage.length === 0) await setPrimary(tx, userId, id);
        return ownVehicle(tx, userId, id);
      }),
    ),

    handle(updateVehicle, ({ caller: { userId }, params: { vehicleId }, body, write }) =>
      write(async (tx) => {
        const vehicle = await ownVehicle(tx, userId, vehicleId);
        if (Object.keys(body).length === 0) return vehicle;
        await tx.db.updateTable('vehicles').set(body).where('id', '=', vehicleId).execute();
        announceDriverChange(context, tx, userId);
        return ownVehicle(tx, userId, vehicleId);
      }),
    ),

    handle(makeVehiclePrimary, ({ caller: { userId }, params: { vehicleId }, write }) =>
      write(async (tx) => {
        const vehicle = await ownVehicle(tx, userId, vehicleId);
        await setPrimary(tx, userId, vehicleId);
        return { ...vehicle, is_primary: true };
      }),
    ),

    handle(deleteVehicle, ({ caller: { userId }, params: { vehicleId }, write }) =>
      write(async (tx) => {
        await ownVehicle(tx, userId, vehicleId);
        await tx.db.deleteFrom('vehicles').where('id', '=', vehicleId).execute();
        const [first] = await readGarage(tx.db, userId);
        await setPrimary(tx, userId, first?.id ?? null);
        tx.afterCommit(() => context.files.remove(vehicleFolder(userId, vehicleId)));
      }),
    ),
  ];
}
