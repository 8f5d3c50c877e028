import { randomUUID } from 'node:crypto';
import { conflict, notFound } from '@car-meet-map/contract/errors';
import {
  addVehiclePhoto,
  deleteVehiclePhoto,
  getVehiclePhoto,
  MAX_VEHICLE_PHOTOS,
} from '@car-meet-map/contract/vehicles';
import { VEHICLE_PHOTO_PIXELS } from '@car-meet-map/contract/photos';
import type { ResizeOptions } from 'sharp';
import { canSeeGarage } from '../../policy/drivers.ts';
import type { Context } from '../context.ts';
import { handle, type EndpointHandler } from '../feature.ts';
import { ownVehicle, vehicleFolder } from './garage.ts';
import { storePhoto } from './images.ts';

const SIZE: ResizeOptions = {
  width: VEHICLE_PHOTO_PIXELS,
  height: VEHICLE_PHOTO_PIXELS,
  fit: 'inside',
  withoutEnlargement: true,
};

export const vehiclePhotoFile = (ownerId: string, vehicleId: string, photoId: string): string =>
  `${vehicleFolder(ownerId, vehicleId)}/${photoId}.jpg`;

export function vehiclePhotoEndpoints({ db, files, clock }: Context): EndpointHandler[] {
  return [
    handle(addVehiclePhoto, async ({ caller: { userId }, params: { vehicleId }, body, write }) => {
      const id = randomUUID();
      const file = vehiclePhotoFile(userId, vehicleId, id);
      await storePhoto(files, file, body, SIZE);
      let kept = false;
      try {
        return await write(async (tx) => {
          const { photos } = await ownVehicle(tx, userId, vehicleId);
          if (photos.length >= MAX_VEHICLE_PHOTOS) {
            throw conflict(`A vehicle has at most ${MAX_VEHICLE_PHOTOS} photos.`);
          }
          const photo = { id, vehicle_id: vehicleId, created_at: clock.now() };
          await tx.db.insertInto('vehicle_photos').values(photo).execute();
          tx.afterCommit(() => (kept = true));
          return ownVehicle(tx, userId, vehicleId);
        });
      } finally {
        if (!kept) await files.remove(file);
      }
    }),

    handle(deleteVehiclePhoto, ({ caller: { userId }, params: { vehicleId, photoId }, write }) =>
      write(async (tx) => {
        const { photos } = await ownVehicle(tx, userId, vehicleId);
        if (!photos.some(({ id }) => id === photoId)) throw notFound('photo');
        await tx.db.deleteFrom('vehicle_photos').where('id', '=', photoId).execute();
        tx.afterCommit(() => files.remove(vehiclePhotoFile(userId, vehicleId, photoId)));
        return ownVehicle(tx, userId, vehicleId);
      }),
    ),

    handle(getVehiclePhoto, async ({ caller, params: { photoId } }) => {
      const photo = await db
        .selectFrom('vehicle_photos')
        .innerJoin('vehicles', 'vehicles.id', 'vehicle_id')
        .innerJoin('users', 'users.id', 'owner_id')
        .select(['owner_id', 'vehicle_id'])
        .where('vehicle_photos.id', '=', photoId)
        .where(canSeeGarage(caller.userId))
        .executeTakeFirst();
      const body =
        photo && (await files.read(vehiclePhotoFile(photo.owner_id, photo.vehicle_id, photoId)));
      if (!body) throw notFound('photo');
      return { body };
    }),
  ];
}
