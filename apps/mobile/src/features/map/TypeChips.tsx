import { VEHICLE_TYPES, type VehicleType } from '@car-meet-map/contract/vehicles';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '../../ui/Chip';
import { GUTTER, useTheme } from '../../ui/theme';
import { useLiveMap, useMapChoice } from './live-map-context';

export function TypeChips(): ReactNode {
  const { choices } = useLiveMap();
  const chosen = useMapChoice(({ types }) => types);
  const colors = useTheme().types;
  const choose = (types: VehicleType[]): void => choices.setState({ types });
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: 6, paddingHorizontal: GUTTER }}
    >
      <Chip role="checkbox" label="All" selected={chosen.length === 0} onPress={() => choose([])} />
      {VEHICLE_TYPES.map((type) => (
        <Chip
          key={type}
          role="checkbox"
          label={type}
          dot={colors[type]}
          selected={chosen.includes(type)}
          onPress={() =>
            choose(
              chosen.includes(type) ? chosen.filter((other) => other !== type) : [...chosen, type],
            )
          }
        />
      ))}
    </ScrollView>
  );
}
