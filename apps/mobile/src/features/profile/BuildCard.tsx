import type { Vehicle, VehicleName } from '@car-meet-map/contract/vehicles';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { TypeTag } from '../../ui/Chip';
import { joinFacts } from '../../ui/format';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { VehiclePhoto } from './VehiclePhoto';

export function nameOf({ year, make, model }: VehicleName): string {
  return `${year} ${make} ${model}`;
}

interface Props {
  /** Only its name, where the garage is closed to the viewer. */
  vehicle: VehicleName & Partial<Vehicle>;
  raised?: boolean;
  accessory?: ReactNode;
}

export function BuildCard({ vehicle, raised, accessory }: Props): ReactNode {
  const { photos = [], mods = [] } = vehicle;
  return (
    <Card raised={raised} gap={10}>
      <Row gap={8} style={{ flexWrap: 'wrap' }}>
        <Text variant="strong" style={{ flexGrow: 1, flexShrink: 1 }}>
          {nameOf(vehicle)}
        </Text>
        <TypeTag type={vehicle.type} />
        {accessory}
      </Row>
      {photos.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap: 8 }}
        >
          {photos.map(({ id, url }, index) => (
            <VehiclePhoto
              key={id}
              url={url}
              label={`${nameOf(vehicle)}, photo ${index + 1}`}
              style={{ width: 144, height: 96 }}
            />
          ))}
        </ScrollView>
      )}
      {mods.length > 0 && <Text variant="small">{joinFacts(...mods)}</Text>}
    </Card>
  );
}
