import { VEHICLE_PHOTO_PIXELS } from '@car-meet-map/contract/photos';
import {
  addVehiclePhoto,
  deleteVehiclePhoto,
  listVehicles,
  MAX_VEHICLE_PHOTOS,
  type Vehicle,
} from '@car-meet-map/contract/vehicles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { WriteFailure } from '../../session/feedback';
import { useWrite } from '../../session/writes';
import { Button, IconButton } from '../../ui/Button';
import { AddPhotoIcon, CloseIcon } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { usePhotoChoice } from './photo-choice';
import { VehiclePhoto } from './VehiclePhoto';

export function VehiclePhotoEditor({
  vehicle: { id: vehicleId, photos },
}: {
  vehicle: Vehicle;
}): ReactNode {
  const adding = useWrite(addVehiclePhoto, { refreshes: [listVehicles] });
  const removing = useWrite(deleteVehiclePhoto, { refreshes: [listVehicles] });
  const picker = usePhotoChoice(VEHICLE_PHOTO_PIXELS, (body) =>
    adding.send({ params: { vehicleId }, body }),
  );
  return (
    <Column gap={8}>
      <Text
        variant="label"
        tone="quiet"
      >{`Photos · ${photos.length} of ${MAX_VEHICLE_PHOTOS}`}</Text>
      <Row gap={8} style={{ flexWrap: 'wrap' }}>
        {photos.map(({ id: photoId, url }, index) => (
          <View key={photoId} style={{ width: '48%' }}>
            <VehiclePhoto url={url} label={`Photo ${index + 1}`} style={{ aspectRatio: 3 / 2 }} />
            <IconButton
              icon={CloseIcon}
              label={`Remove photo ${index + 1}`}
              style={{ position: 'absolute', top: 4, right: 4 }}
              onPress={() => removing.send({ params: { vehicleId, photoId } })}
            />
          </View>
        ))}
      </Row>
      {photos.length < MAX_VEHICLE_PHOTOS && (
        <Button
          icon={AddPhotoIcon}
          label="Add a vehicle photo"
          text="Add a photo"
          busy={adding.busy}
          onPress={picker.choose}
        />
      )}
      <WriteFailure failure={picker.failure ?? adding.failure ?? removing.failure} />
    </Column>
  );
}
