import type { VehicleType } from '@car-meet-map/contract/vehicles';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Chip, TypeChecks } from '../../ui/Chip';
import { GUTTER } from '../../ui/theme';
import { useLiveMap, useMapChoice } from './live-map-context';

export function TypeChips(): ReactNode {
  const { choices } = useLiveMap();
  const chosen = useMapChoice(({ types }) => types);
  const choose = (types: VehicleType[]): void => choices.setState({ types });
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: 6, paddingHorizontal: GUTTER }}
    >
      <Chip role="checkbox" label="All" selected={chosen.length === 0} onPress={() => choose([])} />
      <TypeChecks chosen={chosen} onChange={choose} />
    </ScrollView>
  );
}
