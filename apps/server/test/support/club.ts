import { putAvatar } from '@car-meet-map/contract/photos';
import { createRoute, rateRoute } from '@car-meet-map/contract/routes';
import { addVehicle, addVehiclePhoto } from '@car-meet-map/contract/vehicles';
import { befriend } from './launch.ts';
import { photo } from './photos.ts';

export const STOPS = [
  { lat: 57.7, lng: 11.95 },
  { lat: 57.71, lng: 11.97 },
];
export const MODS = ['Turbo "GT" {kit}, \\ 🏁', 'NULL'];

/** Two simulated friends, with photos, a garage and a rated route. */
export async function foundClub(server) {
  const [owner, friend] = [await server.signUp('simulated'), await server.signUp('simulated')];
  await befriend(owner, friend);
  await owner.call(putAvatar, { params: { userId: owner.id }, body: await photo() });
  const car = { year: 1999, make: 'Nissan', model: 'Skyline', type: 'JDM', mods: MODS };
  const { id: vehicleId } = await owner.call(addVehicle, { body: car });
  await owner.call(addVehiclePhoto, { params: { vehicleId }, body: await photo() });
  const body = { title: 'Älvstranden', visibility: 'friends', stops: STOPS };
  const route = await owner.call(createRoute, { body });
  await friend.call(rateRoute, { params: { routeId: route.id }, body: { stars: 4 } });
  return { owner, friend, vehicleId, route };
}
